import type { Clock } from "#/core/device/Clock";
import type { Cancel } from "#/core/device/Device";
import type { Motion, MotionSample } from "#/core/device/Motion";
import { SECOND_MS } from "#/core/time/units";

import { Signal } from "./Signal";

const SAMPLE_MS = 20;

export interface Movement {
  label: string;
  peakG: number;
  peaksPerSecond: number;
}

export class Accelerometer implements Motion {
  fitted = true;
  movement: Movement | null = null;
  /** How the phone is held: 1 is on its right side. */
  quarterTurns = 0;
  private sampling?: ReturnType<typeof setInterval>;
  private readonly sampled = new Signal<MotionSample>();

  constructor(private readonly clock: Pick<Clock, "monotonic">) {}

  hasAccelerometer(): boolean {
    return this.fitted;
  }

  onSample(listener: (sample: MotionSample) => void): Cancel {
    // A real sensor reports at once, even at rest.
    if (this.fitted) listener(this.sampleOf(1, this.clock.monotonic()));
    return this.sampled.listen(listener);
  }

  /** A real sensor draws power for as long as this is true. */
  isRunning(): boolean {
    return this.fitted && this.sampled.hasListeners();
  }

  accelerate(g: number, atMs: number = this.clock.monotonic()): void {
    if (this.fitted) this.sampled.emit(this.sampleOf(g, atMs));
  }

  turn(quarterTurns: number): void {
    this.quarterTurns = quarterTurns;
    this.accelerate(1);
  }

  /** Keeps the phone moving, in real time. Null puts it down. */
  move(movement: Movement | null): void {
    clearInterval(this.sampling);
    this.movement = movement;
    if (!movement) return;
    this.sampling = setInterval(
      () => this.accelerate(forceAt(movement, this.clock.monotonic())),
      SAMPLE_MS,
    );
  }

  /** Every push is straight up. */
  private sampleOf(g: number, atMs: number): MotionSample {
    const angle = (this.quarterTurns * Math.PI) / 2;
    return { g, x: -g * Math.sin(angle), y: g * Math.cos(angle), z: 0, atMs };
  }
}

function forceAt({ peakG, peaksPerSecond }: Movement, atMs: number): number {
  const swing = Math.sin((Math.PI * peaksPerSecond * atMs) / SECOND_MS) ** 2;
  return 1 + (peakG - 1) * swing;
}
