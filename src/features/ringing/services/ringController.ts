import pLimit from "p-limit";

import type { SchedulerEvent } from "#/core/device/AlarmScheduler";
import type { Device } from "#/core/device/Device";
import type { AlarmKeeper } from "#/core/scheduling/alarmKeeper";
import { type Slot, untilNextTry } from "#/core/storage/slot";
import type { StoredRingSession } from "#/models/RingSession";

import { reduceRing } from "./reduceRing";
import { reviveSession } from "./resumeRing";
import { soundingAlarms } from "./ringQueue";
import type {
  Moment,
  RingEffect,
  RingEvent,
  RingState,
  SleeperEvent,
} from "./ringTypes";

/** Runs the reducer outside React, stores its session and calls the phone. */
interface RingController {
  start(): void;
  send(event: SleeperEvent): void;
  /** Takes in what the phone has recorded, then lists the sounding alarms. */
  soundingIds(): string[];
  /** Writes whatever is not stored yet. Rejects if that fails. */
  save(): Promise<void>;
}

interface Surroundings {
  device: Pick<Device, "scheduler" | "clock">;
  slot: Slot<StoredRingSession | null>;
  keeper: AlarmKeeper;
  saved(): Pick<Moment, "alarms" | "settings">;
  show(state: RingState): void;
}

export function createRingController({
  device: { scheduler, clock },
  slot,
  keeper,
  saved,
  show,
}: Surroundings): RingController {
  const inTurn = pLimit(1);
  let applied = 0;
  let acknowledged = 0;
  let outcomesRecorded = 0;
  let outcomesSaved = 0;
  let state: RingState = {
    session: slot.value && reviveSession(slot.value, moment(), clock),
    countedAt: clock.monotonic(),
    lastInputAt: -Infinity,
  };

  function moment(): Moment {
    return { now: clock.now(), monotonic: clock.monotonic(), ...saved() };
  }

  function dispatch(events: RingEvent[]): void {
    for (const event of events) {
      const next = reduceRing(state, event, moment());
      state = next.state;
      next.effects.forEach(perform);
    }
    show(state);
  }

  function perform(effect: RingEffect): void {
    switch (effect.type) {
      case "startRinging":
        return scheduler.startRinging(effect.alarmId);
      case "stopRinging":
        return scheduler.stopRinging(effect.alarmId);
      case "stopSunrise":
        return scheduler.stopSunrise();
      case "setVolume":
        return scheduler.setVolumeLock(effect.level, effect.locked);
      case "setTimers":
        return scheduler.setTimers(effect.timeoutMs, effect.deadlineMs);
      case "sendLater":
        return void clock.after(effect.delayMs, () => send(effect.event));
      case "record":
        outcomesRecorded += 1;
        return keeper.record(effect.outcome);
    }
  }

  function send(event: SleeperEvent): void {
    const before = state.session;
    dispatch([event]);
    if (state.session !== before) saveSoon();
  }

  function unseen(events: SchedulerEvent[]): SchedulerEvent[] {
    const fresh = events.filter(({ sequence }) => sequence > applied);
    applied = fresh.at(-1)?.sequence ?? applied;
    return fresh;
  }

  function receive(events: SchedulerEvent[]): void {
    const fresh = unseen(events);
    if (fresh.length === 0) return;
    dispatch(fresh);
    saveSoon();
  }

  /** The phone forgets an event only once all that it caused is in storage. */
  function save(): Promise<void> {
    return inTurn(async () => {
      const { session } = state;
      const [through, recorded] = [applied, outcomesRecorded];
      // If this fails the old session stays too, for the events to replay onto.
      if (recorded > outcomesSaved) await keeper.settle();
      outcomesSaved = recorded;
      await slot.write(session);
      if (through > acknowledged) scheduler.acknowledge(through);
      acknowledged = through;
    });
  }

  function saveSoon(): void {
    save().catch(untilNextTry);
  }

  return {
    start() {
      scheduler.onEvents(receive);
      const { events, ...status } = scheduler.ringStatus();
      dispatch([...unseen(events), { type: "appStarted", ...status }]);
      saveSoon();
    },
    send,
    soundingIds() {
      receive(scheduler.ringStatus().events);
      return soundingAlarms(state.session).map(({ id }) => id);
    },
    save,
  };
}
