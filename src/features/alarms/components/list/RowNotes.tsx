import equal from "fast-deep-equal";
import type { TFunction } from "i18next";
import { atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { scheduleContextAtom } from "#/atoms/alarms";
import { uses24HoursAtom } from "#/atoms/clock";
import type { Due } from "#/core/scheduling/calendar";
import { dayName } from "#/core/text/alarmText";
import { timeText } from "#/core/time/timeText";
import { dateOf, fieldsOf } from "#/core/time/wallClock";
import { exceptionsOf } from "#/features/alarms/services/exceptions";
import { pauseText } from "#/features/alarms/services/pause";
import { todayAtom } from "#/features/alarms/services/week";
import type { Alarm } from "#/models/Alarm";
import { Text } from "#/ui/components/Text";

/** What is unusual about an alarm's next rings, a line for each. */
export function RowNotes({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const notesAtom = useMemo(() => {
    const everyMinute = atom((get) => {
      const { pause, startsOn, extraOn, skipped, moved } = exceptionsOf(
        alarm,
        get(scheduleContextAtom),
      );
      return [
        alarm.volume === 0 && t("alarms.notes.vibrationOnly"),
        startsOn && t("alarms.notes.starts", { date: dayName(startsOn) }),
        pause && pauseText(pause, get(todayAtom)),
        extraOn && t("alarms.notes.extra", { date: dayName(extraOn) }),
        skipsText(skipped, t),
        movesText(moved, get(uses24HoursAtom), t),
      ].filter((note) => typeof note === "string");
    });
    return selectAtom(everyMinute, (notes) => notes, equal);
  }, [alarm, t]);

  return useAtomValue(notesAtom).map((note) => (
    <Text key={note} variant="caption" color="primary">
      {note}
    </Text>
  ));
}

function skipsText([first, ...later]: Due[], t: TFunction): string | undefined {
  if (!first) return undefined;
  const date = dayName(dateOf(first.local));
  return later.length > 0
    ? t("alarms.notes.skipsMore", { date, count: later.length })
    : t("alarms.notes.skips", { date });
}

function movesText(
  [first, ...later]: Due[],
  uses24Hours: boolean,
  t: TFunction,
): string | undefined {
  if (!first) return undefined;
  const date = dayName(dateOf(first.local));
  const time = timeText(fieldsOf(first.local), uses24Hours);
  return later.length > 0
    ? t("alarms.notes.movedMore", { date, time, count: later.length })
    : t("alarms.notes.moved", { date, time });
}
