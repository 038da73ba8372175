import type { ShownAlarm } from "#/core/device/AlarmScheduler";
import type { Zone } from "#/core/device/Clock";
import { fromMirror, nextFields } from "#/core/scheduling/mirror";
import { toIso } from "#/core/time/units";
import { localTime } from "#/core/time/wallClock";
import { newAlarm } from "#/models/Alarm";
import type { RingSession, StoredRingSession } from "#/models/RingSession";

import type { RingContext } from "./ringTypes";

type Snapshot = Pick<RingSession, "alarm" | "borrowsChain">;

export function newSession(
  fields: Pick<RingSession, "id" | "state" | "alarm"> & Partial<RingSession>,
  startedAt: number,
): RingSession {
  return {
    alarmId: fields.alarm.id,
    startedAt: toIso(startedAt),
    mode: "ring",
    currentStep: 0,
    volumeLowerAttempts: 0,
    borrowsChain: false,
    waiting: [],
    finished: [],
    wentIdle: false,
    swap: null,
    swaps: 0,
    deaths: 0,
    ringMs: 0,
    stepMs: 0,
    ...fields,
  };
}

/** The saved alarm, or else the phone's copy. After a check it keeps the chain it had. */
export function snapshot(
  shown: ShownAlarm & { round?: number },
  { alarms, settings }: RingContext,
): Snapshot {
  const saved = alarms.find(({ id }) => id === shown.alarmId);
  if (saved && !shown.round) {
    return { alarm: { ...saved, ...nextFields(shown) }, borrowsChain: false };
  }
  const copy = fromMirror(shown.alarmId, shown.definition, shown, settings);
  return { alarm: copy.alarm, borrowsChain: !copy.hasOwnChain };
}

/** Gives a stored session an alarm and a step that exist, so it can be finished. */
export function reviveSession(
  stored: StoredRingSession,
  { alarms, settings }: RingContext,
  zone: Zone,
): RingSession {
  const { alarmId: id, startedAt: createdAt } = stored;
  const { hour, minute } = localTime(Date.parse(createdAt), zone);
  const own = stored.alarm ?? alarms.find((saved) => saved.id === id);
  const alarm = own ?? newAlarm({ id, hour, minute, createdAt }, settings);
  return {
    ...stored,
    alarm,
    borrowsChain: stored.borrowsChain || !own,
    currentStep: Math.min(stored.currentStep, alarm.quests.length - 1),
  };
}
