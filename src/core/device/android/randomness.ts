import type { Randomness } from "../Device";

export const randomness: Randomness = {
  async secureBytes(count) {
    // On first use, since a start by alarm has no need of it. By path, since
    // the package's root brings every cipher and Node's streams with it.
    const { randomBytes } =
      await import("react-native-quick-crypto/lib/module/random");
    return Uint8Array.from(randomBytes(count));
  },
};
