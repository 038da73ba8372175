import type { Zone } from "#/core/device/Clock";

import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "./units";

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface LocalTime extends TimeOfDay {
  /** Local days since 1 January 1970. */
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  dayOfMonth: number;
  /** 0 is January. */
  month: number;
}

export function localTime(atMillis: number, zone: Zone): LocalTime {
  const wall = new Date(atMillis + zone.offsetAt(atMillis));
  return {
    day: Math.floor(wall.getTime() / DAY_MS),
    weekday: wall.getUTCDay(),
    dayOfMonth: wall.getUTCDate(),
    month: wall.getUTCMonth(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
}

export function weekdayOf(day: number): number {
  return new Date(day * DAY_MS).getUTCDay();
}

/** Names a local date and time in no zone, as in `2027-01-08T07:00`. */
export function occurrenceOn(day: number, time: TimeOfDay): string {
  const wall = day * DAY_MS + time.hour * HOUR_MS + time.minute * MINUTE_MS;
  return toIso(wall).slice(0, 16);
}

export function occursAt(occurrence: string, time: TimeOfDay): boolean {
  return occurrence.endsWith(occurrenceOn(0, time).slice(-5));
}

/** A repeated time is its first instant. A skipped one moves on by the gap. */
export function instantOf(occurrence: string, zone: Zone): number {
  const wall = Date.parse(`${occurrence}:00Z`);
  const before = zone.offsetAt(wall - DAY_MS);
  if (zone.offsetAt(wall - before) === before) return wall - before;
  const after = zone.offsetAt(wall + DAY_MS);
  return zone.offsetAt(wall - after) === after ? wall - after : wall - before;
}
