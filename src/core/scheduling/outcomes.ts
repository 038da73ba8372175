import { type Alarm, isOneOff } from "../../models/Alarm";

/** Two weeks of a daily alarm: further than a clock is ever put back. */
export const REMEMBERED_OCCURRENCES = 14;

/** What a ring, or the lack of one, means for the saved alarm. */
export type Outcome =
  | { type: "rang"; alarmId: string; occurrence: string }
  | { type: "dismissed"; alarmId: string }
  | { type: "missed"; alarmId: string; dueAt: string }
  /** A stranded alarm fell due. It rejoins the list, where it can be changed. */
  | { type: "recovered"; alarm: Alarm };

export function applyOutcome(alarms: Alarm[], outcome: Outcome): Alarm[] {
  if (outcome.type === "recovered") {
    const listed = alarms.some(({ id }) => id === outcome.alarm.id);
    return listed ? alarms : [...alarms, outcome.alarm];
  }
  return alarms.flatMap((alarm) => {
    if (alarm.id !== outcome.alarmId) return alarm;
    if (outcome.type === "rang") {
      return {
        ...alarm,
        nextTriggerAt: null,
        missedAt: undefined,
        rungOccurrences: withRung(alarm.rungOccurrences, [outcome.occurrence]),
      };
    }
    if (alarm.testAt) return [];
    return {
      ...alarm,
      enabled: alarm.enabled && !isOneOff(alarm),
      nextTriggerAt: null,
      missedAt: outcome.type === "missed" ? outcome.dueAt : undefined,
    };
  });
}

export function withRung(known: string[] = [], added: string[]): string[] {
  return [...new Set([...known, ...added])].slice(-REMEMBERED_OCCURRENCES);
}
