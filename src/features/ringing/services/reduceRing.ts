import { isSounding, type RingSession } from "#/models/RingSession";

import { resumeRing } from "./resumeRing";
import {
  joinRing,
  leaveRing,
  openSession,
  recordDue,
  snapshot,
} from "./ringQueue";
import {
  applyVolume,
  awaitIdle,
  CHECKPOINT_MS,
  IDLE_LIMIT_MS,
  restartTimeout,
} from "./ringRules";
import type {
  Moment,
  RingEffect,
  RingEvent,
  RingState,
  StepAddress,
  Transition,
} from "./ringTypes";

/** The whole ring session: from a state and an event to a state and effects. */
export function reduceRing(
  state: RingState,
  event: RingEvent,
  moment: Moment,
): { state: RingState; effects: RingEffect[] } {
  const { monotonic } = moment;
  const isInput = event.type === "input" || event.type === "questStarted";
  const lastInputAt = isInput ? monotonic : state.lastInputAt;
  const uncountedMs = monotonic - state.countedAt;
  if (event.type === "input" && uncountedMs < CHECKPOINT_MS) {
    return { state: { ...state, lastInputAt }, effects: [] };
  }

  const { session, effects } = transition(
    state.session && countTime(state.session, uncountedMs),
    event,
    moment,
    monotonic - lastInputAt,
  );
  return { state: { session, countedAt: monotonic, lastInputAt }, effects };
}

function transition(
  session: RingSession | null,
  event: RingEvent,
  moment: Moment,
  idleMs: number,
): Transition {
  const ignored = to(session);
  const heard = session && isSounding(session) ? session : null;
  const questing = heard?.state === "questing" ? heard : null;

  switch (event.type) {
    case "appStarted":
      return resumeRing(session, event, moment);

    case "sunriseStarted":
      if (heard) return ignored;
      return to(openSession(snapshot(event, moment), "pre", moment.now));

    case "sunriseTapped":
      if (session?.state !== "pre") return ignored;
      return to(null, { type: "stopSunrise" });

    case "sunriseEnded":
      if (session?.state !== "pre") return ignored;
      return session.alarmId === event.alarmId ? to(null) : ignored;

    case "fired":
      return joinRing(session, event, event.firedAtMillis, moment);

    case "missed":
      return to(session, ...recordDue(event, "missed", moment));

    case "questStarted":
      if (heard?.state !== "ringing") return ignored;
      return to({ ...heard, state: "questing" }, awaitIdle(IDLE_LIMIT_MS));

    case "input":
    case "timePassed":
      return ignored;

    case "deadlinePassed":
      if (questing?.alarmId !== event.alarmId) return ignored;
      return idleMs < IDLE_LIMIT_MS
        ? to(questing, awaitIdle(IDLE_LIMIT_MS - idleMs))
        : returnToRinging(questing);

    case "stepSwapped":
      if (!questing || !isAt(questing, event) || questing.swap) return ignored;
      return to({ ...questing, swap: event.reason });

    case "stepCompleted":
      if (!questing || !isAt(questing, event)) return ignored;
      return completeStep(questing, moment);

    case "volumeLowered": {
      if (heard?.alarmId !== event.alarmId) return ignored;
      const attempts = Math.max(heard.volumeLowerAttempts, event.attempts);
      const counted = { ...heard, volumeLowerAttempts: attempts };
      return to(counted, applyVolume(counted));
    }

    case "stopped":
      return leaveRing(session, event.alarmId, "dismissed", moment);

    case "timedOut":
      return leaveRing(session, event.alarmId, "timedOut", moment);

    case "closed":
      if (session?.state !== "dismissed") return ignored;
      return session.id === event.sessionId ? to(null) : ignored;
  }
}

function to(session: RingSession | null, ...effects: RingEffect[]): Transition {
  return { session, effects };
}

function countTime(session: RingSession, passedMs: number): RingSession {
  if (!isSounding(session)) return session;
  return {
    ...session,
    ringMs: session.ringMs + passedMs,
    stepMs: session.stepMs + (session.state === "questing" ? passedMs : 0),
  };
}

function isAt(session: RingSession, { sessionId, step }: StepAddress): boolean {
  return session.id === sessionId && session.currentStep === step;
}

function returnToRinging(session: RingSession): Transition {
  const ringing: RingSession = { ...session, state: "ringing", wentIdle: true };
  return to(ringing, applyVolume(ringing), restartTimeout);
}

function completeStep(session: RingSession, moment: Moment): Transition {
  const currentStep = session.currentStep + 1;
  if (currentStep < session.alarm.quests.length) {
    return to({ ...session, currentStep, swap: null, stepMs: 0 });
  }
  const { alarmId } = session;
  const left = leaveRing(session, alarmId, "dismissed", moment);
  return to(left.session, { type: "stopRinging", alarmId }, ...left.effects);
}
