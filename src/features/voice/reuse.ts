import {
  type ScheduleContext,
  upcomingRings,
} from "#/core/scheduling/upcoming";
import { dateOf, type LocalDate } from "#/core/time/wallClock";
import { type Alarm, isListed } from "#/models/Alarm";

import type { AskedAlarm } from "./readRequest";

/** Whether this alarm already does all that was asked, so that no other is needed. */
export function coversRequest(
  alarm: Alarm,
  asked: AskedAlarm,
  context: ScheduleContext,
): boolean {
  // A one-off that is ringing is still on, and has no ring left.
  const isOn = alarm.enabled && alarm.nextTriggerAt !== null;
  const keepsLabel = asked.label === "" || asked.label === alarm.label;
  return (
    isListed(alarm) &&
    isOn &&
    alarm.volume > 0 &&
    keepsLabel &&
    (asked.repeatDays.length === 0 || repeatsAsAsked(alarm, asked)) &&
    hasEveryRing(alarm, asked, context)
  );
}

function repeatsAsAsked(alarm: Alarm, asked: AskedAlarm): boolean {
  return (
    !alarm.rotation &&
    alarm.hour === asked.hour &&
    alarm.minute === asked.minute &&
    asked.repeatDays.every((day) => alarm.repeatDays.includes(day))
  );
}

/** Ring by ring, until the last skip, move or pause is past. */
function hasEveryRing(
  alarm: Alarm,
  asked: AskedAlarm,
  context: ScheduleContext,
): boolean {
  const rings = upcomingRings(alarm, context);
  const wanted = upcomingRings(
    { ...asked, id: "" },
    { ...context, pause: null },
  );
  const through = lastUnusualDate(alarm, context);
  for (const { atMillis, local } of wanted) {
    let ring = rings.next().value;
    while (ring && ring.atMillis < atMillis) ring = rings.next().value;
    if (!ring || ring.atMillis !== atMillis) return false;
    if (dateOf(local) > through) break;
  }
  return true;
}

function lastUnusualDate(
  { skips = [], moves = {} }: Alarm,
  { pause }: ScheduleContext,
): LocalDate {
  return [...skips, ...Object.keys(moves)].reduce(
    (last, date) => (date > last ? date : last),
    pause?.through ?? "",
  );
}
