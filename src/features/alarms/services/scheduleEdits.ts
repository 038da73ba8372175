import type { Due } from "#/core/scheduling/calendar";
import {
  nextRing,
  type ScheduleContext,
  type Scheduled,
  upcomingRings,
} from "#/core/scheduling/upcoming";
import {
  addDays,
  dateOf,
  justBefore,
  localAt,
  type LocalDate,
} from "#/core/time/wallClock";
import { isOneOff, repeats, type Schedule } from "#/models/Alarm";

const TWO_YEARS_DAYS = 731;

/** What a day is to an alarm. The first three ring. */
export type ScheduleMark = "rings" | "added" | "moved" | "skipped" | "paused";

export type SilenceReason =
  "noRotationDays" | "noDates" | "datesSkipped" | "datesPassed";

export function todayIn({ now, zone }: ScheduleContext): LocalDate {
  return dateOf(localAt(now, zone));
}

/** The furthest date that can be chosen. */
export function lastDateFrom(today: LocalDate): LocalDate {
  return addDays(today, TWO_YEARS_DAYS);
}

/** Today, unless it is too late for the alarm to ring today. */
export function firstDateFor(
  alarm: Scheduled,
  context: ScheduleContext,
): LocalDate {
  const today = todayIn(context);
  const onlyToday = { ...alarm, dates: [today], skips: undefined };
  return ringOn(onlyToday, today, context) ? today : addDays(today, 1);
}

/** A draft with an empty list of dates is dated, and not yet a one-off again. */
export function awaitsDate(draft: Schedule): boolean {
  return !repeats(draft) && draft.dates?.length === 0;
}

export function firstRing(
  draft: Scheduled,
  context: ScheduleContext,
): Due | null {
  return awaitsDate(draft) ? null : nextRing(draft, context);
}

export function ringOn(
  alarm: Scheduled,
  date: LocalDate,
  context: ScheduleContext,
): Due | null {
  if (awaitsDate(alarm)) return null;
  const eve = justBefore(date, context.zone);
  // Seen from a later day, a one-off would ring on that day too.
  const now = isOneOff(alarm) ? context.now : Math.max(context.now, eve);
  for (const ring of upcomingRings(alarm, { ...context, now })) {
    if (ring.local > date) return dateOf(ring.local) === date ? ring : null;
  }
  return null;
}

export function dayMark(
  alarm: Scheduled,
  date: LocalDate,
  context: ScheduleContext,
): ScheduleMark | undefined {
  const { pause } = context;
  if (ringOn(alarm, date, context)) {
    if (alarm.moves?.[date]) return "moved";
    return repeats(alarm) && alarm.dates?.includes(date) ? "added" : "rings";
  }
  const isSkipped = alarm.skips?.includes(date);
  const isPaused = pause && pause.from <= date && date <= pause.through;
  const wouldRing =
    (isSkipped || isPaused) &&
    ringOn({ ...alarm, skips: undefined }, date, { ...context, pause: null });
  if (!wouldRing) return undefined;
  return isSkipped ? "skipped" : "paused";
}

/** How many rings ahead are skipped. A skip can outlive the pattern that it was in. */
export function skipCount(alarm: Scheduled, context: ScheduleContext): number {
  const { skips = [], ...unskipped } = alarm;
  const unpaused = { ...context, pause: null };
  return skips.filter((date) => ringOn(unskipped, date, unpaused)).length;
}

/** A one-off as a dated alarm with the same ring. Any other stays as it is. */
function withOwnDay(alarm: Scheduled, context: ScheduleContext): Scheduled {
  const ring = isOneOff(alarm) && firstRing(alarm, context);
  return ring
    ? { ...alarm, dates: [dateOf(ring.local)], skips: undefined }
    : alarm;
}

/** Silences a day that rings, and makes any other ring. */
export function withDayToggled(
  original: Scheduled,
  date: LocalDate,
  context: ScheduleContext,
): Scheduled {
  const alarm = withOwnDay(original, context);
  const { dates = [], skips = [] } = alarm;
  const having = (added: LocalDate[], skipped: LocalDate[]): Scheduled => ({
    ...alarm,
    dates: repeats(alarm) ? unlessEmpty(added) : added,
    skips: unlessEmpty(skipped),
  });
  const rings = (edited: Scheduled): boolean =>
    ringOn(edited, date, context) !== null;
  const isOther = (other: LocalDate): boolean => other !== date;

  if (rings(alarm)) {
    const removed = having(dates.filter(isOther), skips);
    return rings(removed)
      ? { ...removed, skips: [...skips, date].sort() }
      : { ...removed, moves: movesBut(alarm, date) };
  }
  const restored = having(dates, skips.filter(isOther));
  return rings(restored)
    ? restored
    : { ...restored, dates: [...dates.filter(isOther), date].sort() };
}

/** With no day of the week and no date, the alarm is a one-off. */
export function withWeekdays(
  alarm: Scheduled,
  repeatDays: number[],
): Scheduled {
  return {
    ...alarm,
    repeatDays,
    rotation: undefined,
    dates: unlessEmpty(alarm.dates),
  };
}

/** Days of a week or of a rotation, in order, with this one in or out. */
export function toggled(days: number[], day: number): number[] {
  return days.includes(day)
    ? days.filter((other) => other !== day)
    : [...days, day].sort((a, b) => a - b);
}

/** Why the schedule would never ring, if so. */
export function silenceReason(
  draft: Scheduled,
  context: ScheduleContext,
): SilenceReason | undefined {
  if (draft.rotation?.on.length === 0) return "noRotationDays";
  if (awaitsDate(draft)) return "noDates";
  if (nextRing(draft, context)) return undefined;
  return nextRing({ ...draft, skips: undefined }, context)
    ? "datesSkipped"
    : "datesPassed";
}

export function movesBut(
  { moves = {} }: Schedule,
  date: LocalDate,
): Schedule["moves"] {
  const others = Object.entries(moves).filter(([moved]) => moved !== date);
  return others.length > 0 ? Object.fromEntries(others) : undefined;
}

export function unlessEmpty(
  dates: LocalDate[] | undefined,
): LocalDate[] | undefined {
  return dates?.length ? dates : undefined;
}
