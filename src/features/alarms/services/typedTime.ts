import { hourOnDial } from "#/core/time/timeText";
import { type TimeOfDay, twoDigits } from "#/core/time/wallClock";
import { HOUR, MINUTE } from "#/models/Alarm";

export const PERIODS = ["am", "pm"] as const;

export type Period = (typeof PERIODS)[number];

/** The time as it stands in the editor's fields. */
export interface TypedTime {
  hour: string;
  minute: string;
  /** Null on a 24-hour phone. */
  period: Period | null;
}

/** Where the digits start on number keypads: Latin, Arabic, Persian, Devanagari, Bengali, full-width. */
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function periodOf(hour: number): Period {
  return hour < 12 ? "am" : "pm";
}

export function inPeriod(hour: number, period: Period): number {
  return (hour % 12) + (period === "pm" ? 12 : 0);
}

export function toTyped(time: TimeOfDay, uses24Hours: boolean): TypedTime {
  return {
    hour: twoDigits(uses24Hours ? time.hour : hourOnDial(time.hour)),
    minute: twoDigits(time.minute),
    period: uses24Hours ? null : periodOf(time.hour),
  };
}

/** On a 12-hour phone, 0 and 13 to 23 can mean only one thing, so they pass. */
export function readHour({ hour, period }: TypedTime): number | null {
  const typed = readNumber(hour, HOUR.max);
  const needsPeriod = typed !== null && typed >= 1 && typed <= 12;
  return period && needsPeriod ? inPeriod(typed, period) : typed;
}

export function readMinute({ minute }: TypedTime): number | null {
  return readNumber(minute, MINUTE.max);
}

export function readTime(typed: TypedTime): TimeOfDay | null {
  const hour = readHour(typed);
  const minute = readMinute(typed);
  return hour === null || minute === null ? null : { hour, minute };
}

/** Rewrites a readable time as the clock would show it, and leaves any other. */
export function tidied(typed: TypedTime): TypedTime {
  const time = readTime(typed);
  return time ? toTyped(time, typed.period === null) : typed;
}

function readNumber(text: string, max: number): number | null {
  const digits = [...text.trim()].map((character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? NaN : code - zero;
  });
  const value = Number(digits.join(""));
  return digits.length > 0 && digits.length <= 2 && value <= max ? value : null;
}
