import type { RingStatus, SchedulerEvent } from "#/core/device/AlarmScheduler";
import type { Clock } from "#/core/device/Clock";
import type { Cancel } from "#/core/device/Device";
import { MINUTE_MS } from "#/core/time/units";
import { VOLUME } from "#/models/Alarm";

import { catchUp } from "./logic/catchUp";
import { observe } from "./logic/clockChanges";
import { toRingStatus } from "./logic/messages";
import { carryOut, type Order } from "./logic/orders";
import { msToNextTimer, noteLowered, runTimers } from "./logic/ringTimers";
import { type Sound, soundOf } from "./logic/sound";
import {
  type AlarmRequest,
  type AlarmState,
  type ClockReading,
  emptyState,
  isSounding,
  nextCheckAt,
  requestsOf,
} from "./logic/state";
import { VolumeGuard } from "./logic/VolumeGuard";
import type { PhoneMemory } from "./memory";
import { Signal } from "./Signal";

/** Often enough that a ring never looks as if it had been stopped. */
const TICK_MS = 5 * MINUTE_MS;
const VOLUME_KEY_SHARE = 0.15;

/** What comes out of the speaker. `volume` is from 0 to 100, gain included. */
export type HeardSound = Pick<Sound, "kind" | "file"> & { volume: number };

/** Stands in for AlarmManager, the receiver and the foreground service. */
export class AlarmService {
  /** After any change. True if something began to sound. */
  readonly changed = new Signal<boolean>();
  readonly statusChanged = new Signal<RingStatus>();
  /** After each order, before the app hears of it. The step is from beforehand. */
  readonly stepped = new Signal<{ order: Order; volumeStep: number }>();
  private guard: VolumeGuard;
  private cancelWakeUp: Cancel = () => {};

  constructor(
    private memory: PhoneMemory,
    private clock: Clock,
  ) {
    this.guard = new VolumeGuard(memory);
  }

  get state(): AlarmState {
    return (this.memory.alarmState ??= emptyState(this.readClock()));
  }

  /** Android's service ticks four times a second, so its time is never stale. */
  stateNow(): AlarmState {
    const { state } = this;
    const seen = this.readClock();
    const uptime = state.uptime + seen.monotonic - state.seen.monotonic;
    return { ...state, seen, uptime };
  }

  requests(): AlarmRequest[] {
    return this.memory.forceStopped ? [] : requestsOf(this.state);
  }

  sound(): HeardSound | null {
    const { forceStopped, grants, volumeStep, volumeSteps } = this.memory;
    const sound = forceStopped ? null : soundOf(this.stateNow());
    if (!sound) return null;
    const { kind, file, gain } = sound;
    const heard = Math.round((gain * volumeStep * VOLUME.max) / volumeSteps);
    const isSilent = sound.volume.level === 0 || !grants.doNotDisturb;
    return { kind, file, volume: isSilent ? 0 : Math.max(1, heard) };
  }

  /** Carries out an order, deals with all that is then due, and tells the app. */
  run(...order: Order): void {
    if (this.memory.forceStopped) return;
    const { state } = this;
    const { volumeStep } = this.memory;
    const before = {
      sequence: state.lastSequence,
      sound: soundOf(state)?.kind,
    };
    observe(state, this.readClock());
    carryOut(state, order);
    runTimers(state);
    catchUp(state);
    this.guard.follow(state);

    const added = state.events.filter((it) => it.sequence > before.sequence);
    added.forEach((event) => this.followMiss(event));
    this.awaitNextWakeUp();
    this.stepped.emit({ order, volumeStep });
    const sound = soundOf(state)?.kind;
    if (added.length > 0 || sound || before.sound) {
      this.statusChanged.emit(toRingStatus(state));
    }
    const hasFired = added.some(({ type }) => type === "fired");
    this.changed.emit(hasFired || Boolean(sound && sound !== before.sound));
  }

  /** A new process, after a boot or a force stop. */
  restart(): void {
    this.guard = new VolumeGuard(this.memory);
    // Kotlin's file does not keep a decrease.
    noteLowered(this.state, null);
    this.run("restart");
  }

  pressVolumeDown(): void {
    const { memory } = this;
    if (this.state.ring?.volume.locked && !memory.forceStopped) {
      return this.run("volumeKey");
    }
    const steps = Math.round(memory.volumeSteps * VOLUME_KEY_SHARE);
    memory.volumeStep = Math.max(1, memory.volumeStep - steps);
    this.run("tick");
  }

  private readClock(): ClockReading {
    const { zone, boot, grants } = this.memory;
    const now = this.clock.now();
    const monotonic = Math.floor(this.clock.monotonic());
    return { now, zone, monotonic, boot, exactAlarms: grants.exactAlarms };
  }

  private followMiss(event: SchedulerEvent): void {
    if (
      event.type === "clockSet" ||
      ["fired", "checked"].includes(event.type)
    ) {
      return;
    }
    const { occurrence, type } = event;
    const others = this.memory.missedNotices.filter(
      ({ alarmId }) => alarmId !== occurrence.alarmId,
    );
    const isMiss = type === "missed" || type === "timedOut";
    this.memory.missedNotices = isMiss ? [...others, occurrence] : others;
  }

  private awaitNextWakeUp(): void {
    const { state } = this;
    const firstRequestAt = state.mirror.reduce(
      (first, { next, sunriseAt }) =>
        Math.min(first, next?.atMillis ?? first, sunriseAt ?? first),
      nextCheckAt(state) ?? Infinity,
    );
    const requestMs = firstRequestAt - state.seen.now;
    const tickMs = isSounding(state)
      ? Math.min(TICK_MS, msToNextTimer(state))
      : Infinity;
    this.cancelWakeUp();
    this.cancelWakeUp = this.clock.after(Math.min(requestMs, tickMs), () =>
      this.run(requestMs <= tickMs ? "rearm" : "tick"),
    );
  }
}
