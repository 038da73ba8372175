import equal from "fast-deep-equal";

import { MINUTE_MS, toIso } from "#/core/time/units";
import type { Alarm } from "#/models/Alarm";

export const GUARDED_MS = 30 * MINUTE_MS;
const GRACE_MS = 5 * MINUTE_MS;

/** "No backing out" refused a change. */
export class GuardedRing extends Error {
  constructor(readonly alarmId: string) {
    super("A guarded alarm is about to ring");
  }
}

/** Whether the alarm's next ring can no longer be stopped, moved or weakened. */
export function isLockedIn(alarm: Alarm, now: number): boolean {
  const graceMs = Date.parse(alarm.graceUntil ?? "") - now;
  const hasGrace = graceMs > 0 && graceMs <= GRACE_MS && !alarm.staysLocked;
  return isNear(alarm, now) && !hasGrace;
}

/**
 * Throws if a change backs out of a guarded ring. Otherwise it returns the
 * changed alarms, with grace for each ring that the change brought near.
 */
export function guardAndGrace(
  before: Alarm[],
  after: Alarm[],
  now: number,
): Alarm[] {
  const near = before.filter((alarm) => isNear(alarm, now));
  for (const alarm of near.filter((each) => isLockedIn(each, now))) {
    const changed = after.find(({ id }) => id === alarm.id);
    if (!changed || backsOut(alarm, changed)) throw new GuardedRing(alarm.id);
  }
  if (!after.some((alarm) => isNear(alarm, now))) return after;
  return after.map((alarm) => {
    if (!isNear(alarm, now) || near.includes(alarm)) return alarm;
    const earlier = near.find(({ id }) => id === alarm.id);
    const graceUntil = earlier ? earlier.graceUntil : toIso(now + GRACE_MS);
    return { ...alarm, graceUntil };
  });
}

function isNear(
  { guarded, nextTriggerAt, staysLocked = false }: Alarm,
  now: number,
): boolean {
  return (
    guarded === true &&
    nextTriggerAt !== null &&
    (staysLocked || Date.parse(nextTriggerAt) - now <= GUARDED_MS)
  );
}

function backsOut(before: Alarm, after: Alarm): boolean {
  const isDropped = (name: keyof Alarm): boolean =>
    Boolean(before[name]) && before[name] !== after[name];
  const isAdded = (name: keyof Alarm): boolean =>
    Boolean(after[name]) && !before[name];
  return (
    after.nextTriggerAt !== before.nextTriggerAt ||
    after.volume < before.volume ||
    (["guarded", "vibrate", "volumeLock", "checkMinutes"] as const).some(
      isDropped,
    ) ||
    (["gentleStart", "quietQuests"] as const).some(isAdded) ||
    after.soundId !== before.soundId ||
    !equal(after.soundIds ?? [], before.soundIds ?? []) ||
    // Only more steps are sure to be no easier.
    !before.quests.every((step) =>
      after.quests.some((kept) => equal(kept, step)),
    )
  );
}
