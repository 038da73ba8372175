import { useAtomValue } from "jotai";

import { uses24HoursAtom } from "#/atoms/clock";
import { timeText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";
import { useDevice } from "#/hooks/useDevice";
import type { Alarm } from "#/models/Alarm";

/** An instant as the phone's clock shows it. */
export function useTimeText(atMillis: number): string {
  const { clock } = useDevice();
  return timeText(localTime(atMillis, clock), useAtomValue(uses24HoursAtom));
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
