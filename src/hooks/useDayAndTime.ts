import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { clockReadingAtom } from "#/atoms/clock";
import { dayText, timeText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";

import { useDevice } from "./useDevice";

/** An instant as in "Tomorrow, 6:30 AM". */
export function useDayAndTime(atMillis: number): string {
  const { t } = useTranslation();
  const { local: today, uses24Hours } = useAtomValue(clockReadingAtom);
  const time = localTime(atMillis, useDevice().clock);
  return t("time.dayAndTime", {
    day: dayText(time, today),
    time: timeText(time, uses24Hours),
  });
}
