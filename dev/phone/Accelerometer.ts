import type { Cancel } from "../../src/core/device/Cancel";
import type { Clock } from "../../src/core/device/Clock";
import type { Motion, MotionSample } from "../../src/core/device/Motion";
import { Signal } from "./Signal";

export class Accelerometer implements Motion {
  fitted = true;
  private readonly sampled = new Signal<MotionSample>();

  constructor(private readonly clock: Pick<Clock, "monotonic">) {}

  hasAccelerometer(): boolean {
    return this.fitted;
  }

  onSample(listener: (sample: MotionSample) => void): Cancel {
    return this.sampled.listen(listener);
  }

  accelerate(g: number): void {
    this.sampled.emit({ g, atMs: this.clock.monotonic() });
  }
}
