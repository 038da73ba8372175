import { atom } from "jotai";

import type { Ring } from "#/core/device/AlarmScheduler";
import type { SwapReason } from "#/models/QuestStep";
import type { RingSession } from "#/models/RingSession";

import { injected } from "./device";

/** Names a step, so that a late or repeated report cannot touch the next. */
export interface StepAddress {
  sessionId: string;
  step: number;
}

export type SleeperEvent =
  | { type: "questStarted" }
  | { type: "input" }
  | { type: "timePassed" }
  | ({ type: "stepCompleted" } & StepAddress)
  | ({ type: "stepSwapped"; reason: SwapReason } & StepAddress)
  | { type: "sunriseTapped" }
  /** "I'm up": opens the chain of this alarm's next ring, without sound. */
  | { type: "upEarly"; alarmId: string }
  | { type: "checkPassed" }
  /** Closes "Good morning", or gives up on "I'm up". */
  | { type: "closed"; sessionId: string };

export const sendRingEventAtom = injected<(event: SleeperEvent) => void>(
  "The ring controller",
);

export const ringSessionAtom = atom<RingSession | null>(null);

export type RingSound = Pick<
  Ring,
  "level" | "loweredTo" | "locked" | "attempts" | "softened"
>;

/** What the phone is really playing, or null while no alarm rings. */
export const ringSoundAtom = atom<RingSound | null>(null);

/** On the monotonic clock. */
export const lastInputAtAtom = atom(0);

/** When an unanswered "Still up?" rings again, on the monotonic clock. */
export const checkEndsAtAtom = atom<number | null>(null);

/** When the next wake-up check is due, or null if none is waiting. */
export const nextCheckAtAtom = atom<number | null>(null);

/** The sunrise, a ringing alarm or "Good morning" has taken over the screen. */
export const ringFlowShowsAtom = atom((get) => {
  const session = get(ringSessionAtom);
  return session !== null && session.state !== "timedOut";
});

/**
 * Names the open step of a real chain, for what has to outlast an idle return
 * but not the step. A preview or a trial has none.
 */
export const openStepAtom = atom((get) => {
  const session = get(ringSessionAtom);
  if (session?.state !== "questing") return null;
  return `${session.id}/${session.currentStep}`;
});
