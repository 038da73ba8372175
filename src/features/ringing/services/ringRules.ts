import { TIMEOUT_MS } from "#/core/scheduling/mirror";
import { MINUTE_MS, SECOND_MS } from "#/core/time/units";
import { VOLUME } from "#/models/Alarm";
import type { RingSession } from "#/models/RingSession";

import type { RingEffect } from "./ringTypes";

export const IDLE_LIMIT_MS = MINUTE_MS;
export const ATTEMPTS_TO_FULL_VOLUME = 3;
const GOOD_MORNING_MS = 10 * SECOND_MS;
/** How often a quest brings the stored durations up to date. */
export const CHECKPOINT_MS = 5 * SECOND_MS;

export function ringVolume(session: RingSession): number {
  const raised =
    session.wentIdle || session.volumeLowerAttempts >= ATTEMPTS_TO_FULL_VOLUME;
  return raised ? VOLUME.max : session.alarm.volume;
}

export function applyVolume(session: RingSession): RingEffect {
  return {
    type: "setVolume",
    level: ringVolume(session),
    locked: session.alarm.volumeLock,
  };
}

export const restartTimeout: RingEffect = {
  type: "setTimers",
  timeoutMs: TIMEOUT_MS,
  deadlineMs: null,
};

/** The timeout follows the idle deadline, so it never strikes in a quest. */
export function awaitIdle(deadlineMs: number): RingEffect {
  return { type: "setTimers", timeoutMs: deadlineMs + TIMEOUT_MS, deadlineMs };
}

export function closeGoodMorning({ id }: RingSession): RingEffect {
  const event = { type: "closed", sessionId: id } as const;
  return { type: "sendLater", delayMs: GOOD_MORNING_MS, event };
}
