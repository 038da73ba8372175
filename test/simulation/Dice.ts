import { Buffer } from "node:buffer";
import { createHash } from "node:crypto";

/** Seeded chance: the same seed gives the same life. */
export class Dice {
  private bytes = Buffer.alloc(0);
  private used = 0;
  private refills = 0;

  constructor(private seed) {}

  /** From 0 up to 1. */
  fraction() {
    if (this.used === this.bytes.length) {
      this.bytes = createHash("shake128", { outputLength: 4096 })
        .update(`${this.seed}/${this.refills++}`)
        .digest();
      this.used = 0;
    }
    this.used += 4;
    return this.bytes.readUInt32LE(this.used - 4) / 2 ** 32;
  }

  chance(probability) {
    return this.fraction() < probability;
  }

  between(min, max) {
    return min + Math.floor(this.fraction() * (max - min + 1));
  }

  oneOf(choices) {
    return choices[this.between(0, choices.length - 1)];
  }

  /** Takes `[weight, choice]` pairs. */
  weighted(pairs) {
    let left = this.fraction() * pairs.reduce((sum, [each]) => sum + each, 0);
    return pairs.find(([weight]) => (left -= weight) < 0)[1];
  }
}
