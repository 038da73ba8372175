import { useAtomValue } from "jotai";

import { clockReadingAtom, uses24HoursAtom } from "#/atoms/clock";
import { whenText } from "#/core/text/alarmText";
import { timeText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";
import { useDevice } from "#/hooks/useDevice";
import type { Alarm } from "#/models/Alarm";

/** An instant as the phone's clock shows it. */
export function useTimeText(atMillis: number): string {
  const { clock } = useDevice();
  return timeText(localTime(atMillis, clock), useAtomValue(uses24HoursAtom));
}

/** An instant as in "Tomorrow, 6:30 AM". */
export function useDayAndTime(atMillis: number): string {
  const { clock } = useDevice();
  return whenText(localTime(atMillis, clock), useAtomValue(clockReadingAtom));
}

/** The time of an alarm's next ring, which a move can make differ from its own. */
export function useRingTime(alarm: Alarm): string {
  const { clock } = useDevice();
  const { nextTriggerAt } = alarm;
  const time = nextTriggerAt
    ? localTime(Date.parse(nextTriggerAt), clock)
    : alarm;
  return timeText(time, useAtomValue(uses24HoursAtom));
}
