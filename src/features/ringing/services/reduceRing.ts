import type { SleeperEvent, StepAddress } from "#/atoms/ring";
import { toIso } from "#/core/time/units";
import { isOpen, isSounding, type RingSession } from "#/models/RingSession";

import { followStatus } from "./followStatus";
import { CHECKPOINT_MS, IDLE_LIMIT_MS, INPUT_REPORT_MS } from "./ringRules";
import {
  type RingContext,
  type RingEffect,
  type RingEvent,
  type RingState,
  to,
  type Transition,
} from "./ringTypes";
import { newSession } from "./sessions";

interface Reduced {
  state: RingState;
  effects: RingEffect[];
}

/** The whole ring session: from a state and an event to a state and effects. */
export function reduceRing(
  state: RingState,
  event: RingEvent,
  context: RingContext,
): Reduced {
  const { monotonic } = context;
  const uncountedMs = Math.max(0, monotonic - state.countedAt);
  const counted = state.session && countTime(state.session, uncountedMs);
  const { session, effects } =
    event.type === "phoneChanged"
      ? followStatus({ ...state, session: counted }, event.status, context)
      : answer(counted, event, context);

  // Time alone is stored only now and then, and otherwise redraws nothing.
  const isCheckpoint =
    event.type === "timePassed" ||
    (event.type === "input" && uncountedMs >= CHECKPOINT_MS);
  const next =
    session !== counted || isCheckpoint
      ? { ...state, session, countedAt: monotonic }
      : state;

  if (event.type === "phoneChanged") {
    const { ring } = event.status;
    // The quest that the phone thinks is open went with the last process.
    if (state.isStarting && ring?.questing) {
      effects.push(["setIdleDeadline", null]);
    }
    const dozes = ring?.dozes ?? 0;
    return { state: { ...next, isStarting: false, dozes }, effects };
  }
  return reportInput({ state: next, effects }, event, monotonic);
}

/** The phone keeps the idle deadline, so that it holds if JavaScript dies. */
function reportInput(
  { state, effects }: Reduced,
  { type }: SleeperEvent,
  monotonic: number,
): Reduced {
  const { session, reportedInputAt } = state;
  if (session?.state !== "questing" || !isSounding(session)) {
    return { state, effects };
  }
  const isInput = type === "input" || type === "questStarted";
  const lastInputAt = isInput ? monotonic : state.lastInputAt;
  const unreportedMs = lastInputAt - reportedInputAt;
  const isDue =
    type === "questStarted" ||
    unreportedMs >= INPUT_REPORT_MS ||
    (type !== "input" && unreportedMs > 0);
  if (!isDue) return { state: { ...state, lastInputAt }, effects };
  const leftMs = Math.ceil(lastInputAt + IDLE_LIMIT_MS - monotonic);
  return {
    state: { ...state, lastInputAt, reportedInputAt: lastInputAt },
    effects: [...effects, ["setIdleDeadline", leftMs]],
  };
}

function answer(
  session: RingSession | null,
  event: SleeperEvent,
  context: RingContext,
): Transition {
  const ignored = to(session);
  const inChain =
    session?.state === "questing" && session.mode !== "check" ? session : null;

  switch (event.type) {
    case "sunriseTapped":
      return session?.state === "pre" ? to(null, ["stopSunrise"]) : ignored;

    case "upEarly": {
      const alarm = context.alarms.find(({ id }) => id === event.alarmId);
      if (!alarm?.nextLocal || (session && isOpen(session))) return ignored;
      const id = `${alarm.id}@${context.now}`;
      return to(
        newSession(
          { id, alarm, state: "questing", mode: "early" },
          context.now,
        ),
        ["stopSunrise"],
      );
    }

    case "questStarted":
      if (session?.state !== "ringing") return ignored;
      return to({ ...session, state: "questing" });

    case "input":
    case "timePassed":
      return ignored;

    case "stepSwapped":
      if (!inChain || !isAt(inChain, event) || inChain.swap) return ignored;
      return to({ ...inChain, swap: event.reason, swaps: inChain.swaps + 1 });

    case "stepCompleted":
      if (!inChain || !isAt(inChain, event)) return ignored;
      return completeStep(inChain, context.now);

    case "checkPassed":
      return session?.mode === "check" ? to(null, ["passCheck"]) : ignored;

    case "closed": {
      if (session?.id !== event.sessionId) return ignored;
      // "Good morning" stays until the phone has stopped the sound.
      const isOver = session.state === "dismissed" && !session.finished.length;
      return isOver || session.mode === "early" ? to(null) : ignored;
    }
  }
}

function countTime(session: RingSession, passedMs: number): RingSession {
  if (!isOpen(session)) return session;
  return {
    ...session,
    ringMs: session.ringMs + passedMs,
    stepMs: session.stepMs + (session.state === "questing" ? passedMs : 0),
  };
}

function isAt(session: RingSession, { sessionId, step }: StepAddress): boolean {
  return session.id === sessionId && session.currentStep === step;
}

/** If another alarm is waiting, the phone's answer to the stop opens its chain. */
function completeStep(session: RingSession, now: number): Transition {
  const { id, alarm, mode, finished, swaps, ringMs } = session;
  const currentStep = session.currentStep + 1;
  if (currentStep < alarm.quests.length) {
    return to({ ...session, currentStep, swap: null, stepMs: 0, deaths: 0 });
  }
  const completedAt = toIso(now);
  const done: RingSession = { ...session, state: "dismissed", completedAt };
  if (mode === "early") {
    const local = alarm.nextLocal ?? "";
    return to(done, [
      "finishEarly",
      alarm.id,
      local,
      Math.round(ringMs),
      swaps,
    ]);
  }
  const stopping = { ...done, finished: [...finished, id] };
  return to(stopping, ["stopRinging", alarm.id, swaps]);
}
