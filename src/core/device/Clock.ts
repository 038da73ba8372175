import type { Cancel } from "./Device";

export interface Zone {
  /** How many milliseconds local time is ahead of UTC at that instant. */
  offsetAt(atMillis: number): number;
}

export interface Clock extends Zone {
  now(): number;
  /** Milliseconds that no clock change moves. Restarts at boot. */
  monotonic(): number;
  /** A timer for the screen. It may pause while the app is out of sight. */
  after(delayMs: number, callback: () => void): Cancel;
  uses24Hours(): boolean;
  /** 0 is Sunday. */
  firstWeekday(): number;
  /** The time, the zone, the language or the 12/24-hour setting changed. */
  onChange(listener: () => void): Cancel;
}
