import type { Zone } from "#/core/device/Clock";
import {
  dateOf,
  dateOn,
  dayOf,
  instantOf,
  type LocalDate,
  type LocalDateTime,
  localTime,
  storedTime,
} from "#/core/time/wallClock";
import { isOneOff, type Schedule } from "#/models/Alarm";
import type { Settings } from "#/models/Settings";

/** Before any time that a phone's clock can show. */
const FIRST_SUNDAY = "1969-12-28";

/** From `start`, the days of the cycle that are `on` ring at `time`. */
interface Cycle {
  start: LocalDate;
  length: number;
  on: number[];
  time: string;
}

/** The one form that every schedule compiles to, and the only one Kotlin knows. */
export interface Calendar {
  cycle: Cycle | null;
  /** In order. They ring whatever is omitted. */
  added: LocalDateTime[];
  /** Ranges that the cycle leaves out, with both ends included. */
  omitted: [from: LocalDate, through: LocalDate][];
}

/** When a ring is due. */
export interface Due {
  local: LocalDateTime;
  atMillis: number;
}

/** A pause or a ring compiles an alarm again, and seldom changes its 400 dates. */
const timedDates = new WeakMap<
  LocalDate[],
  { key: string; added: LocalDateTime[] }
>();

/** A one-off compiles to every day, of which only the first is rung. */
export function calendarOf(
  schedule: Schedule,
  pause: Settings["pause"],
): Calendar {
  const { dates = [], moves = {} } = schedule;
  const once = isOneOff(schedule);
  const time = storedTime(schedule);
  const cycle = cycleOf(schedule, time);
  const skips = new Set(once ? [] : schedule.skips);
  const omitted = [...skips].map(wholeDay);
  if (pause && cycle && !once) omitted.push([pause.from, pause.through]);

  const moved = Object.keys(moves).filter(
    (date) => cycle && firstCycleDate(cycle, omitted, dayOf(date)) === date,
  );
  const key = JSON.stringify([time, [...skips], moves, moved]);
  const known = timedDates.get(dates);
  const added =
    known?.key === key
      ? known.added
      : [...new Set([...dates, ...moved])]
          .filter((date) => !skips.has(date))
          .sort()
          .map((date) => `${date}T${moves[date] ?? time}`);
  timedDates.set(dates, { key, added });
  return { cycle, added, omitted: [...omitted, ...moved.map(wholeDay)] };
}

function wholeDay(date: LocalDate): [LocalDate, LocalDate] {
  return [date, date];
}

function cycleOf(schedule: Schedule, time: string): Cycle | null {
  const { rotation, repeatDays } = schedule;
  const start = FIRST_SUNDAY;
  if (rotation) return { ...rotation, time };
  if (repeatDays.length > 0) return { start, length: 7, on: repeatDays, time };
  return isOneOff(schedule) ? { start, length: 1, on: [0], time } : null;
}

function firstCycleDate(
  { start, length, on }: Cycle,
  omitted: Calendar["omitted"],
  fromDay: number,
): LocalDate | null {
  if (!on.some((day) => day < length)) return null;
  const startDay = dayOf(start);
  for (let day = Math.max(fromDay, startDay); ; day += 1) {
    if (!on.includes((day - startDay) % length)) continue;
    const date = dateOn(day);
    const gap = omitted.find(([from, last]) => from <= date && date <= last);
    if (!gap) return date;
    day = dayOf(gap[1]);
  }
}

/** Every ring of a calendar from this day on, in order. A day has one at most. */
export function* localRings(
  { cycle, added, omitted }: Calendar,
  fromDay: number,
): Generator<LocalDateTime, void> {
  for (let day = fromDay; ;) {
    const from = dateOn(day);
    const date = cycle && firstCycleDate(cycle, omitted, day);
    const cycled = date && `${date}T${cycle.time}`;
    const extra = added.find((local) => local > from);
    const first = cycled && (!extra || cycled < extra) ? cycled : extra;
    if (!first) return;
    yield first;
    day = dayOf(dateOf(first)) + 1;
  }
}

/** Every ring strictly after this instant. `Calendar.kt` has the same rule. */
export function* ringsAfter(
  calendar: Calendar,
  after: number,
  zone: Zone,
): Generator<Due, void> {
  // From yesterday, whose skipped 23:30 can ring after midnight.
  for (const local of localRings(calendar, localTime(after, zone).day - 1)) {
    const atMillis = instantOf(local, zone);
    if (atMillis > after) yield { local, atMillis };
  }
}
