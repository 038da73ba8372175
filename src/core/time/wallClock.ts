import type { Zone } from "#/core/device/Clock";

import { DAY_MS, toIso } from "./units";

/** A date in no zone, as in `2027-01-08`. They sort as text. */
export type LocalDate = string;

/** A date and time in no zone, as in `2027-01-08T07:00`. */
export type LocalDateTime = string;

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
  year: number;
}

export function localTime(atMillis: number, zone: Zone): LocalTime {
  return fieldsAt(atMillis + zone.offsetAt(atMillis));
}

/** The fields of a local date, with or without its time. */
export function fieldsOf(local: LocalDate | LocalDateTime): LocalTime {
  return fieldsAt(local.includes("T") ? asIfUtc(local) : Date.parse(local));
}

/** The instant at which a clock in UTC shows this time. */
export function asIfUtc(local: LocalDateTime): number {
  return Date.parse(`${local}:00Z`);
}

function fieldsAt(wallMillis: number): LocalTime {
  const wall = new Date(wallMillis);
  return {
    day: Math.floor(wallMillis / DAY_MS),
    weekday: wall.getUTCDay(),
    dayOfMonth: wall.getUTCDate(),
    month: wall.getUTCMonth(),
    year: wall.getUTCFullYear(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
}

export function localAt(atMillis: number, zone: Zone): LocalDateTime {
  return toIso(atMillis + zone.offsetAt(atMillis)).slice(0, 16);
}

export function dateOf(local: LocalDateTime): LocalDate {
  return local.slice(0, 10);
}

/** Days since 1 January 1970. */
export function dayOf(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Every alarm asks for the same few days, and formatting one is slow. */
const knownDates = new Map<number, LocalDate>();

export function dateOn(day: number): LocalDate {
  const date = knownDates.get(day) ?? dateOf(toIso(day * DAY_MS));
  knownDates.set(day, date);
  return date;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOn(dayOf(date) + days);
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** As it is stored, such as `07:00`. */
export function storedTime({ hour, minute }: TimeOfDay): string {
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}

/** A repeated time is its first instant. A skipped one moves on by the gap. */
export function instantOf(local: LocalDateTime, zone: Zone): number {
  const wall = asIfUtc(local);
  const before = zone.offsetAt(wall - DAY_MS);
  if (zone.offsetAt(wall - before) === before) return wall - before;
  const after = zone.offsetAt(wall + DAY_MS);
  return zone.offsetAt(wall - after) === after ? wall - after : wall - before;
}

/** The last instant before this day, so that a search for later rings finds 00:00. */
export function justBefore(date: LocalDate, zone: Zone): number {
  return instantOf(`${date}T00:00`, zone) - 1;
}
