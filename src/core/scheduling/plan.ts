import equal from "fast-deep-equal";

import { type MirrorEntry, requestId } from "#/core/device/AlarmScheduler";
import { MINUTE_MS } from "#/core/time/units";
import {
  dateOf,
  instantOf,
  localAt,
  type LocalDateTime,
} from "#/core/time/wallClock";
import { type Alarm, isOneOff } from "#/models/Alarm";
import { isMiss } from "#/models/Journal";

import type { Due } from "./calendar";
import { lastEntry } from "./journal";
import {
  contextText,
  definitionText,
  type MirrorSources,
  nextFields,
} from "./mirror";
import { nextRing, type ScheduleContext } from "./upcoming";

export interface PlanContext extends ScheduleContext, MirrorSources {
  mirror: ReadonlyMap<string, MirrorEntry>;
  ringingIds: ReadonlySet<string>;
  /** False while the settings or the sounds are unread. The phone then knows better. */
  hasSources: boolean;
}

/**
 * The alarms with their next rings filled in, and those that have none switched
 * off. One that did not change is the same object, so its row is not redrawn.
 * The `settled` ones have been planned in this very context already.
 */
export function plan(
  alarms: Alarm[],
  context: PlanContext,
  settled?: ReadonlySet<Alarm>,
): Alarm[] {
  const planned = alarms
    .map((stored) => {
      if (settled?.has(stored)) return stored;
      const alarm = withFields(stored, { saveId: stored.saveId ?? "" });
      return withFields(alarm, scheduling(alarm, context));
    })
    .filter((alarm) => !isDisposedOf(alarm, context));
  const isSame =
    planned.length === alarms.length &&
    planned.every((alarm, index) => alarm === alarms[index]);
  return isSame ? alarms : planned;
}

/** Whether the phone already has this very alarm, and so knows its next ring. */
export function isMirrored(alarm: Alarm, context: PlanContext): boolean {
  const entry = context.mirror.get(alarm.id);
  return (
    entry?.definition === definitionText(alarm) &&
    (!context.hasSources || entry.context === contextText(alarm, context))
  );
}

export function sunriseAt(alarm: Alarm, ringAt: number): number {
  return ringAt - alarm.preAlarmMinutes * MINUTE_MS;
}

function scheduling(alarm: Alarm, context: PlanContext): Partial<Alarm> {
  if (!alarm.enabled && !alarm.spent) {
    return { ...nextFields(null), nativeRequestIds: [] };
  }
  const next = nextDue(alarm, context);
  const needsDate = next && isOneOff(alarm) && !alarm.purpose;
  const { nextTriggerAt, nextLocal } = nextFields(next);
  return {
    nextTriggerAt,
    nextLocal,
    nativeRequestIds: next ? requestIds(alarm, next, context) : [],
    // A one-off's switch stays on until its ring is over.
    enabled:
      next !== null || (alarm.enabled && context.ringingIds.has(alarm.id)),
    spent: next ? undefined : true,
    staysLocked: context.mirror.get(alarm.id)?.staysLocked || undefined,
    onceOn: alarm.onceOn ?? (needsDate ? dateOf(next.local) : undefined),
  };
}

function nextDue(alarm: Alarm, context: PlanContext): Due | null {
  const { now, mirror, journal } = context;
  const entry = mirror.get(alarm.id);
  const held = entry?.definition === definitionText(alarm) ? entry : undefined;
  if (held && (!held.next || isMirrored(alarm, context))) return held.next;
  if (!held && alarm.spent) return null;

  const last = lastEntry(journal, alarm);
  if (!held && last && isOneOff(alarm) && !wasMovedPast(alarm, last.local))
    return null;
  const awaited = held?.next ?? storedNext(alarm, context);
  if (alarm.purpose) return awaited;
  // An overdue ring stays put, for the phone to ring or report as missed.
  const isOwed =
    awaited &&
    awaited.atMillis <= now &&
    !(last && !last.leftAhead && last.local >= awaited.local);
  const after = isOwed ? awaited.atMillis - 1 : now;
  return nextRing(alarm, { ...context, now: after });
}

/** The phone never heard of the move, and rang at the old time. */
function wasMovedPast(
  { nextLocal = "", purpose }: Alarm,
  rungAt: LocalDateTime,
): boolean {
  // A timer cannot be moved. Its local time changes with the clock and the zone.
  if (purpose) return false;
  return dateOf(nextLocal) === dateOf(rungAt) && nextLocal > rungAt;
}

/** The ring that the alarm was waiting for when it was last planned. */
export function storedNext(
  { nextTriggerAt, nextLocal, purpose }: Alarm,
  { zone }: Pick<ScheduleContext, "zone">,
): Due | null {
  if (!nextTriggerAt) return null;
  if (nextLocal && !purpose) {
    return { local: nextLocal, atMillis: instantOf(nextLocal, zone) };
  }
  const atMillis = Date.parse(nextTriggerAt);
  return { local: localAt(atMillis, zone), atMillis };
}

function requestIds(alarm: Alarm, next: Due, context: PlanContext): string[] {
  const hasSunrise =
    alarm.preAlarmMinutes > 0 &&
    (isMirrored(alarm, context)
      ? context.mirror.get(alarm.id)?.hasSunrise
      : sunriseAt(alarm, next.atMillis) >= context.now);
  const main = requestId(alarm.id, "main");
  return hasSunrise ? [main, requestId(alarm.id, "pre")] : [main];
}

/** One that was missed stays: for its notice, or for a corrected clock. */
function isDisposedOf(alarm: Alarm, { journal }: PlanContext): boolean {
  if (alarm.enabled || !alarm.spent) return false;
  if (alarm.purpose === "test") return true;
  const last = lastEntry(journal, alarm);
  if (alarm.purpose === "nap") return last?.outcome !== "missed";
  return alarm.disposable === true && last !== undefined && !isMiss(last);
}

function withFields(alarm: Alarm, fields: Partial<Alarm>): Alarm {
  let name: keyof Alarm;
  for (name in fields) {
    if (!equal(alarm[name], fields[name])) return { ...alarm, ...fields };
  }
  return alarm;
}
