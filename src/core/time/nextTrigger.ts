import type { Zone } from "#/core/device/Clock";

import {
  instantOf,
  localTime,
  occurrenceOn,
  type TimeOfDay,
  weekdayOf,
} from "./wallClock";

interface AlarmRule extends TimeOfDay {
  repeatDays: number[];
  rungOccurrences?: string[];
}

export interface Trigger {
  occurrence: string;
  atMillis: number;
}

/** The first occurrence strictly after `now` that has not rung already. */
export function nextTrigger(rule: AlarmRule, now: number, zone: Zone): Trigger {
  const { repeatDays, rungOccurrences = [] } = rule;
  // From yesterday, whose skipped 23:30 can ring after midnight.
  for (let day = localTime(now, zone).day - 1; ; day += 1) {
    if (repeatDays.length > 0 && !repeatDays.includes(weekdayOf(day))) continue;
    const occurrence = occurrenceOn(day, rule);
    const atMillis = instantOf(occurrence, zone);
    if (atMillis > now && !rungOccurrences.includes(occurrence)) {
      return { occurrence, atMillis };
    }
  }
}
