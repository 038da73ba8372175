import type { Zone } from "#/core/device/Clock";
import { t } from "#/core/i18n";
import { isolated } from "#/core/text/userText";
import {
  clockFace,
  countdownText,
  monthAndYearText,
  shortDateText,
  timeText,
  weekdayName,
} from "#/core/time/timeText";
import { MINUTE_MS } from "#/core/time/units";
import {
  asIfUtc,
  fieldsOf,
  instantOf,
  type LocalTime,
  localTime,
} from "#/core/time/wallClock";
import { isMiss, type JournalEntry } from "#/models/Journal";

const SEPARATOR = " · ";

interface Reading {
  /** Now. */
  local: LocalTime;
  uses24Hours: boolean;
  firstWeekday: number;
}

function weekOf(
  { day }: LocalTime,
  { local: today, firstWeekday }: Reading,
): "thisWeek" | "lastWeek" | undefined {
  const weekStart = today.day - ((today.weekday - firstWeekday + 7) % 7);
  const weeksAgo = Math.ceil((weekStart - day) / 7);
  return (["thisWeek", "lastWeek"] as const)[weeksAgo];
}

/** The heading that a morning is listed under. */
export function periodText({ local }: JournalEntry, reading: Reading): string {
  const due = fieldsOf(local);
  const week = weekOf(due, reading);
  return week ? t(`mornings.${week}`) : monthAndYearText(due);
}

/** "Wed, 5:30 AM · Days". */
export function dueText(morning: JournalEntry, reading: Reading): string {
  const due = fieldsOf(morning.local);
  const when = t("time.dayAndTime", {
    day: dayName(due, reading),
    time: timeText(due, reading.uses24Hours),
  });
  const name =
    morning.purpose === "nap" ? t("mornings.nap") : isolated(morning.label);
  return name ? when + SEPARATOR + name : when;
}

function dayName(due: LocalTime, reading: Reading): string {
  if (due.day === reading.local.day) return t("time.today");
  return weekOf(due, reading)
    ? weekdayName(due.weekday, "short")
    : shortDateText(due);
}

/** "Up at 5:33 · dozed off once", or "Missed: the phone was off". */
export function outcomeText(
  morning: JournalEntry,
  uses24Hours: boolean,
  zone: Zone,
): string {
  const { reason, dozes, swaps, checks = [], lastResort } = morning;
  const failed = checks.filter((result) => result === "failed").length;
  return [
    isMiss(morning)
      ? t(reason ? `mornings.reasons.${reason}` : "mornings.missed")
      : upText(morning, uses24Hours, zone),
    dozes && t("mornings.dozes", { count: dozes }),
    swaps && t("mornings.swaps", { count: swaps }),
    lastResort && t("mornings.lastResort"),
    failed && t("mornings.checks.failed", { count: failed }),
    checks.includes("passed") && t("mornings.checks.passed"),
    checks.includes("lapsed") && t("mornings.checks.lapsed"),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
}

function upText(
  morning: JournalEntry,
  uses24Hours: boolean,
  zone: Zone,
): string {
  if (!morning.upAt) return t("mornings.answered");
  const upAt = Date.parse(morning.upAt);
  const earlyMs = Date.parse(morning.dueAt) - upAt;
  if (earlyMs > 0) {
    return t("mornings.upEarly", { duration: countdownText(earlyMs) });
  }
  const up = localTime(upAt, zoneOf(morning, zone));
  return t("mornings.upAt", { time: clockFace(up, uses24Hours).digits });
}

/** A morning in another zone keeps the times that its own clock showed. */
function zoneOf({ local, dueAt }: JournalEntry, here: Zone): Zone {
  const due = Date.parse(dueAt);
  if (instantOf(local, here) === due) return here;
  // A nap falls due between two minutes, and offsets are whole ones.
  const offset = asIfUtc(local) - (due - (due % MINUTE_MS));
  return { offsetAt: () => offset };
}
