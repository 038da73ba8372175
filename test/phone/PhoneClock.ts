import type { Clock } from "#/core/device/Clock";
import type { Cancel } from "#/core/device/Device";
import { MINUTE_MS } from "#/core/time/units";

import type { PhoneMemory } from "./memory";
import { Signal } from "./Signal";
import { zoneNamed } from "./zones";

/** The time that passes by itself: real in a browser, frozen in a test. */
export interface TimeSource {
  read(): number;
  /** Replaces the earlier wake-up, if there is one. */
  wakeAfter(delayMs: number, callback: () => void): void;
}

interface Timer {
  dueAt: number;
  callback(): void;
}

export class PhoneClock implements Clock {
  private timers = new Set<Timer>();
  readonly changed = new Signal();
  readonly onChange = this.changed.listen;

  constructor(
    private memory: PhoneMemory,
    private timeSource: TimeSource,
  ) {}

  now(): number {
    return Math.floor(this.timeSource.read() + this.memory.wallOffset);
  }

  monotonic(): number {
    return this.timeSource.read() + this.memory.monotonicOffset;
  }

  offsetAt(atMillis: number): number {
    return zoneNamed(this.memory.zone).offsetAt(atMillis);
  }

  uses24Hours(): boolean {
    return this.memory.uses24Hours;
  }

  firstWeekday(): number {
    return this.memory.firstWeekday;
  }

  after(delayMs: number, callback: () => void): Cancel {
    const timer = { dueAt: this.monotonic() + delayMs, callback };
    this.timers.add(timer);
    this.awaitNextTimer();
    return () => void this.timers.delete(timer);
  }

  /** Lets time pass on both clocks, stopping at each timer on the way. */
  advance(durationMs: number): void {
    const end = this.monotonic() + durationMs;
    let timer = this.nextTimer();
    while (timer && timer.dueAt <= end) {
      this.skipTo(timer.dueAt);
      this.timers.delete(timer);
      timer.callback();
      timer = this.nextTimer();
    }
    this.skipTo(end);
    this.awaitNextTimer();
  }

  /** Drops every timer, lets the wall clock run on, and starts again from zero. */
  powerCycle(offForMs: number): void {
    this.timers.clear();
    this.memory.wallOffset += offForMs;
    this.memory.monotonicOffset -= this.monotonic();
  }

  private skipTo(monotonic: number): void {
    const skipped = Math.max(0, monotonic - this.monotonic());
    this.memory.wallOffset += skipped;
    this.memory.monotonicOffset += skipped;
  }

  private nextTimer(): Timer | undefined {
    let next: Timer | undefined;
    for (const timer of this.timers) {
      if (!next || timer.dueAt < next.dueAt) next = timer;
    }
    return next;
  }

  private awaitNextTimer(): void {
    const delayMs = (this.nextTimer()?.dueAt ?? Infinity) - this.monotonic();
    this.timeSource.wakeAfter(Math.min(delayMs, MINUTE_MS), () =>
      this.advance(0),
    );
  }
}
