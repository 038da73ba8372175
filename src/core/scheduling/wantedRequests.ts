import equal from "fast-deep-equal";

import type { AlarmRequest, RequestKind } from "#/core/device/AlarmScheduler";
import type { Zone } from "#/core/device/Clock";
import { nextTrigger, type Trigger } from "#/core/time/nextTrigger";
import { DAY_MS, MINUTE_MS } from "#/core/time/units";
import { localTime, occurrenceOn, occursAt } from "#/core/time/wallClock";
import type { Alarm } from "#/models/Alarm";
import type { Settings } from "#/models/Settings";

import { toMirror } from "./mirror";

interface Circumstances {
  now: number;
  zone: Zone;
  settings: Settings;
  armed: ReadonlyMap<string, AlarmRequest>;
}

export function requestId(alarmId: string, kind: RequestKind): string {
  return `${alarmId}:${kind}`;
}

/** What should be armed for this alarm: its main request, then its sunrise. */
export function wantedRequests(
  alarm: Alarm,
  circumstances: Circumstances,
): AlarmRequest[] {
  const { now, settings } = circumstances;
  if (!alarm.enabled) return [];

  const trigger = triggerOf(alarm, circumstances);
  const mirrored = toMirror(alarm, trigger.occurrence, settings);
  const request = (kind: RequestKind, atMillis: number): AlarmRequest => ({
    id: requestId(alarm.id, kind),
    kind,
    atMillis,
    alarm: mirrored,
  });
  const main = request("main", trigger.atMillis);
  const sunriseAt = trigger.atMillis - alarm.preAlarmMinutes * MINUTE_MS;
  return alarm.preAlarmMinutes > 0 && sunriseAt >= now
    ? [main, request("pre", sunriseAt)]
    : [main];
}

/** An overdue trigger stays put, for the phone to ring or report as missed. */
function triggerOf(alarm: Alarm, circumstances: Circumstances): Trigger {
  const { now, zone } = circumstances;
  if (alarm.testAt) {
    const atMillis = Date.parse(alarm.testAt);
    const { day } = localTime(atMillis, zone);
    return { atMillis, occurrence: occurrenceOn(day, alarm) };
  }
  const awaited = awaitedTrigger(alarm, circumstances);
  return awaited && awaited.atMillis <= now
    ? awaited
    : nextTrigger(alarm, now, zone);
}

/** The phone knows best, unless the last change to the alarm never reached it. */
function awaitedTrigger(
  alarm: Alarm,
  { zone, armed }: Circumstances,
): Trigger | null {
  if (!alarm.nextTriggerAt) return null;
  const request = armed.get(requestId(alarm.id, "main"));
  if (
    request &&
    occursAt(request.alarm.occurrence, alarm) &&
    equal(request.alarm.repeatDays, alarm.repeatDays)
  ) {
    return { atMillis: request.atMillis, occurrence: request.alarm.occurrence };
  }
  // The occurrence nearest to the stored instant, as the zone may have changed.
  return nextTrigger(alarm, Date.parse(alarm.nextTriggerAt) - DAY_MS / 2, zone);
}
