import type { Getter } from "jotai";

import { refusedAlarmIdsAtom, scheduleContextAtom } from "#/atoms/alarms";
import { clockReadingAtom } from "#/atoms/clock";
import { grantsAtom } from "#/atoms/permissions";
import { t } from "#/core/i18n";
import type { Due } from "#/core/scheduling/calendar";
import { lastEntry } from "#/core/scheduling/journal";
import { dayName, whenText } from "#/core/text/alarmText";
import { timeText } from "#/core/time/timeText";
import { dateOf, fieldsOf } from "#/core/time/wallClock";
import type { Alarm } from "#/models/Alarm";
import { isMiss } from "#/models/Journal";
import type { IconName } from "#/ui/components/Icon";

import { exceptionsOf } from "./exceptions";
import { pauseText } from "./pause";
import { todayAtom } from "./week";

interface Problem {
  icon: IconName;
  text: string;
}

/** What is unusual about an alarm's next rings, a line for each. */
export function notesOf(alarm: Alarm, get: Getter): string[] {
  const { pause, startsOn, extraOn, skipped, moved } = exceptionsOf(
    alarm,
    get(scheduleContextAtom),
  );
  return [
    alarm.volume === 0 && t("alarms.notes.vibrationOnly"),
    startsOn && t("alarms.notes.starts", { date: dayName(startsOn) }),
    pause && pauseText(pause, get(todayAtom)),
    extraOn && t("alarms.notes.extra", { date: dayName(extraOn) }),
    skipsText(skipped),
    movesText(moved, get),
  ].filter((note) => typeof note === "string");
}

export function problemsOf(alarm: Alarm, get: Getter): Problem[] {
  const problems: Problem[] = [];
  if (get(refusedAlarmIdsAtom).includes(alarm.id)) {
    problems.push({ icon: "alert-circle-outline", text: t("alarms.refused") });
  }
  if (alarm.enabled && !get(grantsAtom).exactAlarms) {
    problems.push({ icon: "clock-alert-outline", text: t("alarms.mayBeLate") });
  }
  const last = lastEntry(get(scheduleContextAtom).journal, alarm);
  if (last && isMiss(last)) {
    // At the time that the alarm was set for, in whatever zone the phone is now.
    const when = whenText(fieldsOf(last.local), get(clockReadingAtom));
    problems.push({ icon: "alarm-off", text: t("alarms.missed", { when }) });
  }
  return problems;
}

function skipsText([first, ...later]: Due[]): string | undefined {
  if (!first) return undefined;
  const date = dayName(dateOf(first.local));
  return later.length > 0
    ? t("alarms.notes.skipsMore", { date, count: later.length })
    : t("alarms.notes.skips", { date });
}

function movesText([first, ...later]: Due[], get: Getter): string | undefined {
  if (!first) return undefined;
  const date = dayName(dateOf(first.local));
  const { uses24Hours } = get(clockReadingAtom);
  const time = timeText(fieldsOf(first.local), uses24Hours);
  return later.length > 0
    ? t("alarms.notes.movedMore", { date, time, count: later.length })
    : t("alarms.notes.moved", { date, time });
}
