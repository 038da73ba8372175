import { atom } from "jotai";

import { nextRingAtom, scheduleContextAtom } from "#/atoms/alarms";
import { clockReadingAtom } from "#/atoms/clock";
import { savedAlarmsAtom } from "#/atoms/saved";
import type { Due } from "#/core/scheduling/calendar";
import { storedNext } from "#/core/scheduling/plan";
import {
  type ScheduleContext,
  upcomingRings,
} from "#/core/scheduling/upcoming";
import { DAY_MS } from "#/core/time/units";
import { addDays, dateOf, dateOn, type LocalDate } from "#/core/time/wallClock";
import { type Alarm, isOneOff, repeats } from "#/models/Alarm";
import type { Settings } from "#/models/Settings";

const WEEK_DAYS = 7;

/** One alarm's ring on one day, or the ring that it leaves out there. */
export interface DayRing extends Due {
  alarm: Alarm;
  leftOut?: "skipped" | "paused";
}

export interface Day {
  date: LocalDate;
  /** Earliest first. */
  rings: DayRing[];
}

export const todayAtom = atom((get) => dateOn(get(clockReadingAtom).local.day));

/** The ring that the countdown is to, with its alarm or nap. */
export const soonestRingAtom = atom((get): DayRing | null => {
  const atMillis = get(nextRingAtom);
  const alarm = get(savedAlarmsAtom).find(
    ({ nextTriggerAt, purpose }) =>
      purpose !== "test" && Date.parse(nextTriggerAt ?? "") === atMillis,
  );
  const due = alarm && storedNext(alarm, get(scheduleContextAtom));
  return due ? { ...due, alarm } : null;
});

export interface WeekSources {
  alarms: Alarm[];
  today: LocalDate;
  context: ScheduleContext;
}

export const weekSourcesAtom = atom<WeekSources>((get) => ({
  alarms: get(savedAlarmsAtom),
  today: get(todayAtom),
  context: get(scheduleContextAtom),
}));

export const weekAtom = atom((get) => weekOf(get(weekSourcesAtom)));

/** What is left of today, and the six days after it. */
export function weekOf({ alarms, today, context }: WeekSources): Day[] {
  const days = new Map<LocalDate, DayRing[]>(
    Array.from({ length: WEEK_DAYS }, (_, day) => [addDays(today, day), []]),
  );
  const ringsOf = weekReader(addDays(today, WEEK_DAYS), context);
  for (const ring of alarms.flatMap(ringsOf)) {
    if (ring.leftOut && ring.atMillis <= context.now) continue;
    days.get(dateOf(ring.local))?.push(ring);
  }
  return [...days].map(([date, rings]) => ({
    date,
    rings: inOrder(rings),
  }));
}

/** Rings at the same time keep one order, so that none moves under a finger. */
export function inOrder(rings: DayRing[]): DayRing[] {
  return rings.sort(
    (a, b) => a.atMillis - b.atMillis || (a.alarm.id < b.alarm.id ? -1 : 1),
  );
}

/** Whether the pause takes this day from the alarm. It spares added dates. */
export function isPausedOn(
  date: LocalDate,
  alarm: Alarm,
  pause: Settings["pause"],
): boolean {
  if (!pause || date < pause.from || date > pause.through) return false;
  return repeats(alarm) && !alarm.dates?.includes(date);
}

const knownWeeks = new WeakMap<Alarm, { key: string; rings: DayRing[] }>();

/**
 * An alarm becomes a new object when it changes or rings, so a toggle works out
 * one alarm's week again, and a new minute none.
 */
function weekReader(
  end: LocalDate,
  context: ScheduleContext,
): (alarm: Alarm) => DayRing[] {
  const { now, zone, pause } = context;
  const offset = zone.offsetAt(now + WEEK_DAYS * DAY_MS);
  const key = JSON.stringify([end, pause, offset]);
  return (alarm) => {
    const known = knownWeeks.get(alarm);
    if (known?.key === key) return known.rings;
    const rings = [
      ...armedRings(alarm, end, context).map((due) => ({ ...due, alarm })),
      ...leftOutRings(alarm, end, context),
    ];
    knownWeeks.set(alarm, { key, rings });
    return rings;
  };
}

function armedRings(
  alarm: Alarm,
  end: LocalDate,
  context: ScheduleContext,
): Due[] {
  if (!alarm.nextTriggerAt || alarm.purpose === "test") return [];
  const nap = alarm.purpose && storedNext(alarm, context);
  if (nap) return [nap];
  // From the armed ring, which may be overdue if Android is holding it back.
  const now = Date.parse(alarm.nextTriggerAt) - 1;
  return ringsBefore(end, alarm, { ...context, now });
}

function leftOutRings(
  alarm: Alarm,
  end: LocalDate,
  context: ScheduleContext,
): DayRing[] {
  const { enabled, spent, skips = [] } = alarm;
  const { pause } = context;
  // A dated alarm is spent once its last date is skipped, and can be restored.
  if (isOneOff(alarm) || !(enabled || spent)) return [];
  if (skips.length === 0 && !pause) return [];

  const unskipped = { ...alarm, skips: [] };
  return ringsBefore(end, unskipped, { ...context, pause: null }).flatMap(
    (due): DayRing | [] => {
      const date = dateOf(due.local);
      if (skips.includes(date)) return { ...due, alarm, leftOut: "skipped" };
      if (!isPausedOn(date, alarm, pause)) return [];
      return { ...due, alarm, leftOut: "paused" };
    },
  );
}

function ringsBefore(
  end: LocalDate,
  alarm: Alarm,
  context: ScheduleContext,
): Due[] {
  // Two years of dates take a while to compile, and only this week's matter.
  const near = { ...alarm, dates: alarm.dates?.filter((date) => date < end) };
  if (isOneOff(near) && !isOneOff(alarm)) return [];

  const rings: Due[] = [];
  for (const due of upcomingRings(near, context)) {
    if (due.local > end) break;
    rings.push(due);
  }
  return rings;
}
