import type { Clock } from "#/core/device/Clock";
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
  private sampling?: ReturnType<typeof setInterval>;
  private readonly sampled = new Signal<MotionSample>();
  readonly onSample = this.sampled.listen;

  constructor(private readonly clock: Pick<Clock, "monotonic">) {}

  hasAccelerometer(): boolean {
    return this.fitted;
  }

  /** A real sensor draws power for as long as this is true. */
  isRunning(): boolean {
    return this.fitted && this.sampled.hasListeners();
  }

  accelerate(g: number, atMs: number = this.clock.monotonic()): void {
    if (this.fitted) this.sampled.emit({ g, atMs });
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
}

function forceAt({ peakG, peaksPerSecond }: Movement, atMs: number): number {
  const swing = Math.sin((Math.PI * peaksPerSecond * atMs) / SECOND_MS) ** 2;
  return 1 + (peakG - 1) * swing;
}
