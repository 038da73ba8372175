import { DAY_MS } from "#/core/time/units";
import { type Alarm, isOneOff } from "#/models/Alarm";

import { nextRing, type ScheduleContext } from "./upcoming";

/** Android stops an app after "a few months" unused. No rotation is this long. */
const LONG_MS = 60 * DAY_MS;

/** Whether some ring comes after months with none, in which nothing opens Roust. */
export function ringsAfterLongSilence(
  alarms: Alarm[],
  context: ScheduleContext,
): boolean {
  const armed = alarms.filter((alarm) => alarm.nextTriggerAt && !alarm.purpose);
  // Beyond the last date that anything names, schedules only repeat.
  const lastDate = armed
    .flatMap(({ dates = [], skips = [], rotation }) =>
      dates.concat(skips, rotation?.start ?? []),
    )
    .reduce((a, b) => (a > b ? a : b), context.pause?.through ?? "");

  function anyRing(after: number, through: number): number | null {
    for (const alarm of armed) {
      if (isOneOff(alarm) && after > context.now) continue;
      const ring = nextRing(alarm, { ...context, now: after });
      if (ring && ring.atMillis <= through) return ring.atMillis;
    }
    return null;
  }

  let usedAt = context.now;
  while (usedAt < Date.parse(lastDate)) {
    const limit = usedAt + LONG_MS;
    // The far half comes first, so that daily rings pass a month at a time.
    const ringAt =
      anyRing(usedAt + LONG_MS / 2, limit) ?? anyRing(usedAt, limit);
    if (ringAt === null) return anyRing(limit, Infinity) !== null;
    usedAt = ringAt;
  }
  return false;
}
