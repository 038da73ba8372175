import type { Due } from "#/core/scheduling/calendar";
import { nextRing, type ScheduleContext } from "#/core/scheduling/upcoming";
import {
  addDays,
  dateOf,
  instantOf,
  localAt,
  type LocalDate,
} from "#/core/time/wallClock";
import { type Alarm, isOneOff, repeats } from "#/models/Alarm";
import type { Pause } from "#/models/Settings";

/** How an alarm's coming rings differ from what its time and days suggest. */
export interface Exceptions {
  skipped: Due[];
  moved: Due[];
  /** Only if it takes a ring from this alarm. */
  pause?: Pause;
  /** The first day of a rotation that starts after tomorrow. */
  startsOn?: LocalDate;
  /** The next ring's day, if the week or the rotation would not ring on it. */
  extraOn?: LocalDate;
}

export function exceptionsOf(
  alarm: Alarm,
  context: ScheduleContext,
): Exceptions {
  if (!alarm.nextTriggerAt) return { skipped: [], moved: [] };
  const { skips = [], moves = {} } = alarm;
  return {
    skipped: isOneOff(alarm)
      ? []
      : ringsOn(skips, { ...alarm, skips: [] }, context),
    moved: ringsOn(Object.keys(moves), alarm, context),
    ...(repeats(alarm) && {
      pause: pauseFelt(alarm, context),
      startsOn: laterStart(alarm, context),
      extraOn: extraDay(alarm, context),
    }),
  };
}

function pauseFelt(alarm: Alarm, context: ScheduleContext): Pause | undefined {
  const { pause } = context;
  if (!pause) return undefined;
  const unpaused = { ...context, pause: null };
  const usual = firstRingFrom(pause.from, { ...alarm, dates: [] }, unpaused);
  return usual && dateOf(usual.local) <= pause.through ? pause : undefined;
}

function laterStart(
  { rotation }: Alarm,
  { now, zone }: ScheduleContext,
): LocalDate | undefined {
  if (!rotation) return undefined;
  const tomorrow = addDays(dateOf(localAt(now, zone)), 1);
  return rotation.start > tomorrow ? rotation.start : undefined;
}

function extraDay(
  alarm: Alarm,
  context: ScheduleContext,
): LocalDate | undefined {
  const date = alarm.dates?.find((added) => alarm.nextLocal?.startsWith(added));
  const usual = date && ringsOn([date], { ...alarm, dates: [] }, context);
  return usual?.length === 0 ? date : undefined;
}

/** The rings still to come on these days, in order. */
function ringsOn(
  dates: LocalDate[],
  alarm: Alarm,
  context: ScheduleContext,
): Due[] {
  return [...dates].sort().flatMap((date) => {
    const due = firstRingFrom(date, alarm, context);
    return due && dateOf(due.local) === date ? due : [];
  });
}

function firstRingFrom(
  date: LocalDate,
  alarm: Alarm,
  context: ScheduleContext,
): Due | null {
  const midnight = instantOf(`${date}T00:00`, context.zone);
  const now = Math.max(context.now, midnight - 1);
  return nextRing(alarm, { ...context, now });
}
