import { hourOnDial } from "#/core/time/timeText";
import { type TimeOfDay, twoDigits } from "#/core/time/wallClock";
import { HOUR, MINUTE } from "#/models/Alarm";

export const PERIODS = ["am", "pm"] as const;
export const USUAL_TIME: TimeOfDay = { hour: 7, minute: 0 };

export type Period = (typeof PERIODS)[number];
export type TimePart = "hour" | "minute";

/** The time as it stands in the editor's fields. */
export interface TypedTime {
  hour: string;
  minute: string;
  /** Null on a 24-hour phone. */
  period: Period | null;
  /**
   * Set until AM or PM is touched. The period is then a guess, or came with the
   * hour (as with 21), and lasts until another hour is typed.
   */
  periodFrom?: "guess" | "hour";
  /** Three digits were typed straight through, and a fourth may follow. */
  takesFourthDigit?: boolean;
}

const DIGIT = /\p{Nd}/u;
/** `930`, `0745`, `21:05`, `8.15`, `7h30` or `6:30 pm`. */
const WHOLE_TIME = /^(\d\d?)\s*[:.,h]?\s*(\d\d)(?:\s*([ap])\.?\s?m\.?)?$/;
const HOUR_AND_SEPARATOR = /^(\d\d?)\s*[:.,h]$/;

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
  if (typed === null) return null;
  return period && needsPeriod(typed) ? inPeriod(typed, period) : typed;
}

export function readMinute({ minute }: TypedTime): number | null {
  return readNumber(minute, MINUTE.max);
}

export function readTime(typed: TypedTime): TimeOfDay | null {
  const hour = readHour(typed);
  const minute = readMinute(typed);
  return hour === null || minute === null ? null : { hour, minute };
}

/** Keeps whichever half of the time can be read. */
export function nearestTime(typed: TypedTime): TimeOfDay {
  return {
    hour: readHour(typed) ?? inPeriod(USUAL_TIME.hour, typed.period ?? "am"),
    minute: readMinute(typed) ?? USUAL_TIME.minute,
  };
}

/** Rewrites a readable time as the clock would show it, and leaves any other. */
export function tidied(typed: TypedTime): TypedTime {
  const time = readTime(typed);
  if (!time) return typed;
  const shown = withPicked(typed, time);
  const isStillGuessed =
    typed.periodFrom === "guess" && needsPeriod(Number(plain(typed.hour)));
  return isStillGuessed ? { ...shown, periodFrom: "guess" } : shown;
}

/** The fields once they show exactly this time. */
export function withPicked(typed: TypedTime, time: TimeOfDay): TypedTime {
  const shown = toTyped(time, typed.period === null);
  return typed.periodFrom ? { ...shown, periodFrom: "hour" } : shown;
}

export function withPeriod(typed: TypedTime, period: Period): TypedTime {
  const { hour, minute } = tidied(typed);
  return { hour, minute, period };
}

/** Whether this text in Hour has run on into the minutes. */
export function runsIntoMinutes(text: string): boolean {
  return [WHOLE_TIME, HOUR_AND_SEPARATOR].some((form) =>
    form.test(plain(text)),
  );
}

export function typedInHour(typed: TypedTime, text: string): TypedTime {
  const { minute, period, periodFrom } = typed;
  const fresh: TypedTime = periodFrom
    ? { hour: text, minute, period: "am", periodFrom: "guess" }
    : { hour: text, minute, period };

  const entry = plain(text);
  const [, hour, minutes = "", half] =
    WHOLE_TIME.exec(entry) ?? HOUR_AND_SEPARATOR.exec(entry) ?? [];
  if (hour === undefined) return fresh;
  const split = { ...fresh, hour, minute: minutes };
  if (/^\d{3}$/.test(entry)) {
    return { ...split, hour: `0${hour}`, takesFourthDigit: true };
  }
  if (!half) return tidied(split);
  const time = readTime({ ...split, period: half === "a" ? "am" : "pm" });
  return time ? withPicked(split, time) : split;
}

export function typedInMinute(
  { takesFourthDigit, ...typed }: TypedTime,
  text: string,
): TypedTime {
  const entry = plain(text);
  if (takesFourthDigit && /^\d{3}$/.test(entry)) {
    return typedInHour(typed, typed.hour.slice(1) + entry);
  }
  const edited = { ...typed, minute: text };
  return entry.length === 2 ? tidied(edited) : edited;
}

/** Whether more digits could still make a time of it, as `93` becomes `930`. */
export function isUnfinished(typed: TypedTime, part: TimePart): boolean {
  return part === "hour"
    ? /^\d[0-5]$/.test(plain(typed.hour))
    : typed.takesFourthDigit === true;
}

function needsPeriod(hour: number): boolean {
  return hour >= 1 && hour <= 12;
}

function readNumber(text: string, max: number): number | null {
  const digits = plain(text);
  return /^\d\d?$/.test(digits) && Number(digits) <= max
    ? Number(digits)
    : null;
}

/** In lower case, with the digits of any script as 0 to 9. */
function plain(text: string): string {
  return [
    ...text
      .trim()
      .toLowerCase()
      .replace(/[：．]/g, ":"),
  ]
    .map((character) =>
      DIGIT.test(character) ? valueOf(character) : character,
    )
    .join("");
}

/** Unicode keeps each script's digits in a run from 0 to 9. Some runs adjoin. */
function valueOf(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before += 1;
  return before % 10;
}
