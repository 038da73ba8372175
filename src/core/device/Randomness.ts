export interface Randomness {
  secureBytes(count: number): Promise<Uint8Array>;
}
