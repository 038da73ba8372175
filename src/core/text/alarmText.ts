import { t } from "#/core/i18n";
import {
  dayText,
  shortDateText,
  timeText,
  weekdayName,
  weekFrom,
} from "#/core/time/timeText";
import {
  fieldsOf,
  type LocalDate,
  type LocalTime,
} from "#/core/time/wallClock";
import type { Alarm, Rotation, Schedule } from "#/models/Alarm";

import { listText } from "./listText";
import { isolated } from "./userText";

/** An alarm with no label is named by its time. */
export function alarmName(
  alarm: Pick<Alarm, "label" | "hour" | "minute">,
  uses24Hours: boolean,
): string {
  return isolated(alarm.label) || timeText(alarm, uses24Hours);
}

/** "Tomorrow, 6:30 AM". */
export function whenText(
  time: LocalTime,
  clock: { local: LocalTime; uses24Hours: boolean },
): string {
  return t("time.dayAndTime", {
    day: dayText(time, clock.local),
    time: timeText(time, clock.uses24Hours),
  });
}

/** "Thu 14 Jan". */
export function dayName(date: LocalDate): string {
  return shortDateText(fieldsOf(date));
}

/** A schedule in a few words. Of its dates, those before `from` are over. */
export function scheduleText(
  { repeatDays, rotation, dates = [], skips = [] }: Schedule,
  firstWeekday: number,
  from: LocalDate,
): string {
  if (rotation) return rotationText(rotation);
  const inOrder = repeatDays.length > 0 ? [] : [...dates].sort();
  const [first = inOrder.at(-1), ...later] = inOrder.filter(
    (date) => date >= from && !skips.includes(date),
  );
  if (!first) return repeatText(repeatDays, firstWeekday);
  return later.length > 0
    ? t("alarms.repeat.dates", { date: dayName(first), count: later.length })
    : dayName(first);
}

export function rotationText({ length, on }: Rotation): string {
  const days = Array.from({ length }, (_, day) => Number(on.includes(day)));
  const pattern = days.join("");
  const ringing = days.filter(Boolean).length;
  if (pattern === "11001110011000") return t("alarms.repeat.twoTwoThree");
  if (pattern === "11111000000000") return t("alarms.repeat.everyOtherWeek");
  if (ringing === length) return t("alarms.repeat.daily");
  return pattern.includes("01")
    ? t("alarms.repeat.someOf", { on: ringing, count: length })
    : t("alarms.repeat.onAndOff", { on: ringing, off: length - ringing });
}

export function repeatText(repeatDays: number[], firstWeekday: number): string {
  const isChosen = (weekday: number): boolean => repeatDays.includes(weekday);
  switch (weekFrom(0).filter(isChosen).join("")) {
    case "":
      return t("alarms.repeat.once");
    case "0123456":
      return t("alarms.repeat.daily");
    case "12345":
      return t("alarms.repeat.weekdays");
    case "06":
      return t("alarms.repeat.weekends");
    default:
      return listText(
        weekFrom(firstWeekday)
          .filter(isChosen)
          .map((weekday) => weekdayName(weekday, "short")),
      );
  }
}
