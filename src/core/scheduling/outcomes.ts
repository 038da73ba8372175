import { occursAt } from "#/core/time/wallClock";
import { type Alarm, isOneOff } from "#/models/Alarm";

/** Two weeks of a daily alarm: further than a clock is ever put back. */
const REMEMBERED_OCCURRENCES = 14;

/** What a ring, or the lack of one, means for the saved alarm. */
export type Outcome =
  | { type: "rang"; alarmId: string; occurrence: string }
  /** It was found too late to ring. */
  | { type: "missed"; alarmId: string; occurrence: string; missedAt: string }
  /** Its ring is over. `missedAt` is set if nobody answered. */
  | { type: "ended"; alarmId: string; missedAt?: string }
  /** A stranded alarm fell due. It rejoins the list, where it can be changed. */
  | { type: "recovered"; alarm: Alarm };

/** After a kill the phone may tell an outcome again, which changes nothing. */
export function applyOutcome(alarms: Alarm[], outcome: Outcome): Alarm[] {
  if (outcome.type === "recovered") {
    const listed = alarms.some(({ id }) => id === outcome.alarm.id);
    return listed ? alarms : [...alarms, outcome.alarm];
  }
  return alarms.flatMap((alarm) => {
    if (alarm.id !== outcome.alarmId) return alarm;
    if (outcome.type === "ended") {
      return { ...alarm, missedAt: outcome.missedAt ?? alarm.missedAt };
    }

    const { occurrence } = outcome;
    // An alarm that was just moved to another time still owes that time.
    const wasAwaited = occursAt(occurrence, alarm);
    const after = wasAwaited ? unscheduled(alarm) : alarm;
    if (outcome.type === "missed") {
      const missed = { ...after, missedAt: outcome.missedAt };
      return wasAwaited && isOneOff(alarm) ? retire(missed) : missed;
    }
    if (alarm.rungOccurrences?.includes(occurrence)) return alarm;
    const rungOccurrences = withRung(alarm.rungOccurrences, [occurrence]);
    return { ...after, rungOccurrences, missedAt: undefined };
  });
}

/** A one-off that has rung, and has not been given a new trigger since. */
export function isUsedUp(alarm: Alarm): boolean {
  const { nextTriggerAt, nativeRequestIds, rungOccurrences = [] } = alarm;
  const awaitsNothing = !nextTriggerAt && nativeRequestIds.length === 0;
  const hasRung = rungOccurrences.length > 0;
  return alarm.enabled && isOneOff(alarm) && hasRung && awaitsNothing;
}

/** A one-off turns off, and the test alarm goes. */
export function retire(alarm: Alarm): Alarm[] {
  return alarm.testAt ? [] : [{ ...alarm, enabled: false }];
}

export function withRung(known: string[] = [], added: string[]): string[] {
  return [...new Set([...known, ...added])].slice(-REMEMBERED_OCCURRENCES);
}

function unscheduled(alarm: Alarm): Alarm {
  return { ...alarm, nextTriggerAt: null, nativeRequestIds: [] };
}
