import type { Randomness } from "../Randomness";

export const randomness: Randomness = {
  async secureBytes(count) {
    // Loaded on first use, since a start by alarm has no need of it.
    const { randomBytes } = await import("react-native-quick-crypto");
    return Uint8Array.from(randomBytes(count));
  },
};
