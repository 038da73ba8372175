import { t } from "#/core/i18n";

import { MINUTE_MS, SECOND_MS } from "./units";
import { type LocalTime, type TimeOfDay, twoDigits } from "./wallClock";

interface ClockFace {
  digits: string;
  /** AM or PM. Empty on a 24-hour phone. */
  period: string;
}

export function hourOnDial(hour: number): number {
  return hour % 12 || 12;
}

export function clockFace(time: TimeOfDay, uses24Hours: boolean): ClockFace {
  const minutes = twoDigits(time.minute);
  if (uses24Hours) {
    return { digits: `${twoDigits(time.hour)}:${minutes}`, period: "" };
  }
  return {
    digits: `${hourOnDial(time.hour)}:${minutes}`,
    period: t(time.hour < 12 ? "time.am" : "time.pm"),
  };
}

export function timeText(time: TimeOfDay, uses24Hours: boolean): string {
  const { digits, period } = clockFace(time, uses24Hours);
  return period ? t("time.withPeriod", { digits, period }) : digits;
}

export function weekdayName(
  weekday: number,
  length: "long" | "short" | "initial",
): string {
  return t(`time.weekdays.${length}.${weekday}`, "");
}

export function weekFrom(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

export function dateText({ weekday, dayOfMonth, month }: LocalTime): string {
  return t("time.date", {
    weekday: weekdayName(weekday, "long"),
    day: dayOfMonth,
    month: t(`time.months.${month}`, ""),
  });
}

/** "Thu 14 Jan". */
export function shortDateText(time: LocalTime): string {
  return t("time.shortDate", {
    weekday: weekdayName(time.weekday, "short"),
    day: time.dayOfMonth,
    month: t(`time.shortMonths.${time.month}`, ""),
  });
}

/** "14 Jan". */
export function dayAndMonthText({ dayOfMonth, month }: LocalTime): string {
  return t("time.dayAndMonth", {
    day: dayOfMonth,
    month: t(`time.shortMonths.${month}`, ""),
  });
}

/** "14 January 2027". */
export function fullDateText({ dayOfMonth, month, year }: LocalTime): string {
  return t("time.fullDate", {
    day: dayOfMonth,
    month: t(`time.months.${month}`, ""),
    year,
  });
}

/** "January 2027". Some languages name a month otherwise than in a date. */
export function monthAndYearText({ month, year }: LocalTime): string {
  return t(`time.monthAndYear.${month}`, "", { year });
}

/** "Today", "Tomorrow", a weekday within the week, or else the date. */
export function dayText(time: LocalTime, today: LocalTime): string {
  const daysAhead = time.day - today.day;
  if (daysAhead === -1) return t("time.yesterday");
  if (daysAhead === 0) return t("time.today");
  if (daysAhead === 1) return t("time.tomorrow");
  return Math.abs(daysAhead) < 7
    ? weekdayName(time.weekday, "long")
    : dateText(time);
}

/** Rounds up to the minute, and never reads "0 min". */
export function countdownText(remainingMs: number): string {
  const minutes = Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
  return amountsText([
    ["days", Math.floor(minutes / (24 * 60))],
    ["hours", Math.floor(minutes / 60) % 24],
    ["minutes", minutes % 60],
  ]);
}

export function durationText(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / SECOND_MS));
  return amountsText([
    ["hours", Math.floor(seconds / 3600)],
    ["minutes", Math.floor(seconds / 60) % 60],
    ["seconds", seconds % 60],
  ]);
}

type Unit = "days" | "hours" | "minutes" | "seconds";

function amountsText(amounts: [Unit, number][]): string {
  return amounts
    .filter(([, amount]) => amount > 0)
    .map(([unit, amount]) => t(`time.units.${unit}`, { amount }))
    .join(t("time.betweenUnits"));
}

/** "1:48", or "1:02:05" from an hour up. */
export function stopwatchText(durationMs: number): string {
  const seconds = Math.round(durationMs / SECOND_MS);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const start = hours > 0 ? `${hours}:${twoDigits(minutes % 60)}` : minutes;
  return `${start}:${twoDigits(seconds % 60)}`;
}
