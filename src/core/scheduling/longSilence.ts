import { DAY_MS } from "#/core/time/units";
import { type Alarm, isOneOff } from "#/models/Alarm";

import { nextRing, type ScheduleContext } from "./upcoming";

/** Android stops an app after "a few months" unused. No rotation is this long. */
const LONG_MS = 60 * DAY_MS;
const STEP_MS = 15 * DAY_MS;

/** Whether some ring comes after months with none, in which nothing opens Roust. */
export function ringsAfterLongSilence(
  alarms: Alarm[],
  context: ScheduleContext,
): boolean {
  const armed = alarms.filter((alarm) => alarm.nextTriggerAt && !alarm.purpose);
  // Beyond the last date that anything names, schedules only repeat.
  const lastDate = armed
    .flatMap(({ dates = [], rotation }) => [...dates, rotation?.start ?? ""])
    .reduce((a, b) => (a > b ? a : b), context.pause?.through ?? "");

  for (let now = context.now; now < Date.parse(lastDate); now += STEP_MS) {
    const waitFor = (alarm: Alarm): number => {
      const isOver = isOneOff(alarm) && now > context.now;
      const ring = isOver ? null : nextRing(alarm, { ...context, now });
      return (ring?.atMillis ?? Infinity) - now;
    };
    if (armed.some((alarm) => waitFor(alarm) <= LONG_MS)) continue;
    return armed.some((alarm) => waitFor(alarm) < Infinity);
  }
  return false;
}
