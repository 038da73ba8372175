import { NOTHING_LOST, raiseObjection } from "./model/promises";

/** Storage whose reads and writes each fail as often as they are told to. */
export class FaultyDisk {
  readFailure = 0;
  writeFailure = 0;
  /** Corrupt text by key, until the app has backed it up and replaced it. */
  corrupt = new Map();
  private parsed = { text: undefined, alarms: [] };

  constructor(
    private values,
    private dice,
    private count,
  ) {}

  get healthy() {
    return this.readFailure + this.writeFailure === 0;
  }

  async getItem(key) {
    this.risk(this.readFailure, "failed reads");
    return this.values.get(key) ?? null;
  }

  async setItem(key, value) {
    this.risk(this.writeFailure, "failed writes");
    this.values.set(key, value);
    this.risk(this.writeFailure / 4, "writes that landed and then failed");
  }

  damage(key, text) {
    this.values.set(key, text);
    this.corrupt.set(key, text);
  }

  /** Null while they are corrupt. */
  alarms() {
    if (this.corrupt.has("alarms")) return null;
    const text = this.values.get("alarms");
    if (text !== this.parsed.text) {
      this.parsed = { text, alarms: JSON.parse(text ?? "[]") };
    }
    return this.parsed.alarms;
  }

  checkBackups() {
    for (const [key, text] of this.corrupt) {
      if (this.values.get(key) === text) continue;
      if (this.values.get(`${key}_backup`) !== text) {
        raiseObjection(NOTHING_LOST, `${key} was replaced without a backup`);
      }
      this.corrupt.delete(key);
    }
  }

  private risk(probability, what) {
    if (probability === 0 || !this.dice.chance(probability)) return;
    this.count(what);
    throw new Error("I/O error");
  }
}
