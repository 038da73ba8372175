import type { DueAlarm } from "#/core/device/AlarmScheduler";
import { fromMirror, sharedFields } from "#/core/scheduling/mirror";
import type { Outcome } from "#/core/scheduling/outcomes";
import { toIso } from "#/core/time/units";
import type { Alarm } from "#/models/Alarm";
import { isSounding, type RingSession } from "#/models/RingSession";

import { closeGoodMorning } from "./ringRules";
import type { Moment, RingEffect, Transition } from "./ringTypes";

/** The alarm that is heard, then those that wait behind it. */
export function soundingAlarms(session: RingSession | null): Alarm[] {
  return session && isSounding(session)
    ? [session.alarm, ...session.waiting]
    : [];
}

/** The saved alarm as the phone rang it, even if an edit has landed since. */
export function snapshot(due: DueAlarm, moment: Moment): Alarm {
  const saved = moment.alarms.find(({ id }) => id === due.alarm.id);
  return {
    ...(saved ?? fromMirror(due, moment.settings)),
    ...sharedFields(due.alarm),
    nextTriggerAt: toIso(due.atMillis),
  };
}

export function openSession(
  alarm: Alarm,
  state: "pre" | "ringing",
  startedAt: number,
): RingSession {
  return {
    id: `${alarm.id}@${alarm.nextTriggerAt}`,
    alarmId: alarm.id,
    startedAt: toIso(startedAt),
    state,
    currentStep: 0,
    volumeLowerAttempts: 0,
    alarm,
    waiting: [],
    wentIdle: false,
    swap: null,
    ringMs: 0,
    stepMs: 0,
  };
}

/** Records the outcome, after bringing a stranded alarm back to the list. */
export function recordDue(
  due: DueAlarm,
  type: "rang" | "missed",
  { settings }: Moment,
): RingEffect[] {
  const { id: alarmId, occurrence, stranded } = due.alarm;
  const outcome = record(
    type === "rang"
      ? { type, alarmId, occurrence }
      : { type, alarmId, occurrence, missedAt: toIso(due.atMillis) },
  );
  if (!stranded) return [outcome];
  return [
    record({ type: "recovered", alarm: fromMirror(due, settings) }),
    outcome,
  ];
}

function record(outcome: Outcome): RingEffect {
  return { type: "record", outcome };
}

/** An alarm fired. It rings now, or waits for the one that is ringing. */
export function joinRing(
  session: RingSession | null,
  due: DueAlarm,
  firedAt: number,
  moment: Moment,
): Transition {
  const effects = recordDue(due, "rang", moment);
  const alarm = snapshot(due, moment);
  if (!session || !isSounding(session)) {
    return { session: openSession(alarm, "ringing", firedAt), effects };
  }
  if (soundingAlarms(session).some(({ id }) => id === alarm.id)) {
    return { session, effects };
  }
  const waiting = [...session.waiting, alarm];
  return { session: { ...session, waiting }, effects };
}

/** An alarm's ring is over. The first one that was waiting takes its place. */
export function leaveRing(
  session: RingSession | null,
  alarmId: string,
  state: "dismissed" | "timedOut",
  { now }: Moment,
): Transition {
  const sounding = soundingAlarms(session);
  const leaving = sounding.find(({ id }) => id === alarmId);
  const dueAt = leaving?.nextTriggerAt ?? toIso(now);
  const missedAt = state === "timedOut" ? dueAt : undefined;
  const effects = [record({ type: "ended", alarmId, missedAt })];
  // A miss is news even if its session was lost.
  if (!session || !leaving)
    return { session, effects: missedAt ? effects : [] };

  const [next, ...waiting] = sounding.filter((alarm) => alarm !== leaving);
  if (next) {
    const heard =
      next === session.alarm ? session : openSession(next, "ringing", now);
    return { session: { ...heard, waiting }, effects };
  }
  if (state === "timedOut") return { session: { ...session, state }, effects };
  return {
    session: { ...session, state, completedAt: toIso(now) },
    effects: [...effects, closeGoodMorning(session)],
  };
}
