import pLimit from "p-limit";

import type { SchedulerEvent } from "../../../core/device/AlarmScheduler";
import type { Device } from "../../../core/device/Device";
import type { AlarmKeeper } from "../../../core/scheduling/alarmKeeper";
import { type Slot, tryWrite } from "../../../core/storage/slot";
import type { StoredRingSession } from "../../../models/RingSession";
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
export interface RingController {
  start(): void;
  send(event: SleeperEvent): void;
  /** Takes in what the phone has recorded, then lists the sounding alarms. */
  soundingIds(): string[];
  /** Tries again whatever could not be written. */
  save(): void;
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
  let outcomesUnsaved = false;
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
        outcomesUnsaved = true;
        return keeper.record(effect.outcome);
    }
  }

  function send(event: SleeperEvent): void {
    const before = state.session;
    dispatch([event]);
    if (state.session !== before) save();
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
    save();
  }

  /** The phone forgets an event only once all that it caused is in storage. */
  function save(): void {
    void inTurn(async () => {
      const { session } = state;
      const through = applied;
      if (outcomesUnsaved) {
        outcomesUnsaved = false;
        if (!(await keeper.refresh())) {
          // The old session stays too, for the events to be replayed onto.
          outcomesUnsaved = true;
          return;
        }
      }
      if ((await tryWrite(slot, session)) && through > acknowledged) {
        acknowledged = through;
        scheduler.acknowledge(through);
      }
    });
  }

  return {
    start() {
      scheduler.onEvents(receive);
      const { events, ...status } = scheduler.ringStatus();
      dispatch([...unseen(events), { type: "appStarted", ...status }]);
      save();
    },
    send,
    soundingIds() {
      receive(scheduler.ringStatus().events);
      return soundingAlarms(state.session).map(({ id }) => id);
    },
    save,
  };
}
