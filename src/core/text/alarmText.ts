import { t } from "#/core/i18n";
import { timeText, weekdayName, weekFrom } from "#/core/time/timeText";
import type { Alarm } from "#/models/Alarm";

/** An alarm with no label is named by its time. */
export function alarmName(alarm: Alarm, uses24Hours: boolean): string {
  return alarm.label || timeText(alarm, uses24Hours);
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
      return weekFrom(firstWeekday)
        .filter(isChosen)
        .map((weekday) => weekdayName(weekday, "short"))
        .join(", ");
  }
}
