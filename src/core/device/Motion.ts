import type { Cancel } from "./Device";

export interface MotionSample {
  /** The magnitude with gravity in it, so a resting phone reads 1. */
  g: number;
  /** Its parts: to the screen's right, to its top, and out of it. Upright, y reads 1. */
  x: number;
  y: number;
  z: number;
  /** When the sensor took it, on the monotonic clock. */
  atMs: number;
}

export interface Motion {
  hasAccelerometer(): boolean;
  /** The sensor runs, at 50 Hz or more, only while someone listens. */
  onSample(listener: (sample: MotionSample) => void): Cancel;
}
