import type { Due } from "#/core/scheduling/calendar";
import { nextRing, type ScheduleContext } from "#/core/scheduling/upcoming";
import {
  addDays,
  dateOf,
  justBefore,
  type LocalDate,
} from "#/core/time/wallClock";
import { type Alarm, isOneOff, repeats } from "#/models/Alarm";
import type { Pause } from "#/models/Settings";

import { ringOn, todayIn } from "./scheduleEdits";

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
      : ringsOn(skips, { ...alarm, skips: [] }, { ...context, pause: null }),
    moved: ringsOn(Object.keys(moves), alarm, context),
    ...(repeats(alarm) && {
      pause: pauseAffecting(alarm, context),
      startsOn: laterStart(alarm, context),
      extraOn: extraDay(alarm, context),
    }),
  };
}

function pauseAffecting(
  alarm: Alarm,
  context: ScheduleContext,
): Pause | undefined {
  const { pause, zone } = context;
  if (!pause) return undefined;
  const eve = justBefore(pause.from, zone);
  const unpaused = { ...context, pause: null, now: Math.max(context.now, eve) };
  const usual = nextRing({ ...alarm, dates: [] }, unpaused);
  return usual && dateOf(usual.local) <= pause.through ? pause : undefined;
}

function laterStart(
  { rotation }: Alarm,
  context: ScheduleContext,
): LocalDate | undefined {
  const isLater = rotation && rotation.start > addDays(todayIn(context), 1);
  return isLater ? rotation.start : undefined;
}

function extraDay(
  alarm: Alarm,
  context: ScheduleContext,
): LocalDate | undefined {
  const date = alarm.dates?.find((added) => alarm.nextLocal?.startsWith(added));
  const isUsual = date && ringOn({ ...alarm, dates: [] }, date, context);
  return isUsual ? undefined : date;
}

/** The rings still to come on these days, in order. */
function ringsOn(
  dates: LocalDate[],
  alarm: Alarm,
  context: ScheduleContext,
): Due[] {
  return [...dates].sort().flatMap((day) => ringOn(alarm, day, context) ?? []);
}
