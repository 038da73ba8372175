import { type Alarm, isOneOff } from "../../models/Alarm";
import type { Settings } from "../../models/Settings";
import type { AlarmRequest, RequestKind } from "../device/AlarmScheduler";
import type { Zone } from "../device/Clock";
import { nextTrigger, type Trigger } from "../time/nextTrigger";
import { MINUTE_MS } from "../time/units";
import { localTime, occurrenceOn } from "../time/wallClock";
import { toMirror } from "./mirror";

export interface Circumstances {
  now: number;
  zone: Zone;
  settings: Settings;
  armed: ReadonlyMap<string, AlarmRequest>;
  soundingIds: string[];
}

export function requestId(alarmId: string, kind: RequestKind): string {
  return `${alarmId}:${kind}`;
}

/** What should be armed for this alarm: its main request, then its sunrise. */
export function wantedRequests(
  alarm: Alarm,
  circumstances: Circumstances,
): AlarmRequest[] {
  const { now, settings, soundingIds } = circumstances;
  const usedUp = isOneOff(alarm) && soundingIds.includes(alarm.id);
  if (!alarm.enabled || usedUp) return [];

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
function triggerOf(alarm: Alarm, { now, zone, armed }: Circumstances): Trigger {
  const at = (instant: string): Trigger => {
    const atMillis = Date.parse(instant);
    const { day } = localTime(atMillis, zone);
    return { atMillis, occurrence: occurrenceOn(day, alarm) };
  };
  if (alarm.testAt) return at(alarm.testAt);

  if (alarm.nextTriggerAt) {
    const request = armed.get(requestId(alarm.id, "main"));
    const pending = request
      ? { atMillis: request.atMillis, occurrence: request.alarm.occurrence }
      : at(alarm.nextTriggerAt);
    if (pending.atMillis <= now) return pending;
  }
  return nextTrigger(alarm, now, zone);
}
