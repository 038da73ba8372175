import { randomFillSync as mockFill } from "node:crypto";

import { randomBytes } from "react-native-quick-crypto/lib/module/random";

jest.mock("react-native-nitro-modules", () => ({
  NitroModules: { createHybridObject: () => ({ randomFillSync: mockFill }) },
}));

test("the crypto library's random bytes need neither its root nor its install step", () => {
  const [first, second] = [16, 16].map((n) => Uint8Array.from(randomBytes(n)));

  expect(first).toHaveLength(16);
  expect(first).not.toEqual(second);
});
