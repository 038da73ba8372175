import equal from "fast-deep-equal";

import type { Ring, RingStatus } from "#/core/device/AlarmScheduler";
import { HOUR_MS, toIso } from "#/core/time/units";
import { VOLUME } from "#/models/Alarm";
import { isOpen, isSounding, type RingSession } from "#/models/RingSession";

import { ATTEMPTS_TO_FULL_VOLUME } from "./ringRules";
import {
  type RingContext,
  type RingEffect,
  type RingState,
  to,
  type Transition,
} from "./ringTypes";
import { newSession, snapshot } from "./sessions";

type Queued = Ring["queue"][number];

/** The phone says what sounds. The session adds how far the sleeper has got. */
export function followStatus(
  state: RingState,
  status: RingStatus,
  context: RingContext,
): Transition {
  const { session, isStarting } = state;
  const queue = status.ring?.queue ?? [];
  const finished = queue.filter(({ key }) => session?.finished.includes(key));
  const cancelled = queue.filter(
    ({ alarmId, round }) => !round && context.cancelledIds.includes(alarmId),
  );
  const effects = [
    ...finished.map(({ alarmId }): RingEffect => ["stopRinging", alarmId, 0]),
    ...cancelled.map(({ alarmId }): RingEffect => ["withdrawRing", alarmId]),
  ];
  const isSunriseCancelled = context.cancelledIds.includes(
    status.sunrise?.alarmId ?? "",
  );
  if (isSunriseCancelled) return to(session, ["stopSunrise"]);
  const over = [...finished, ...cancelled].map(({ alarmId }) => alarmId);
  const [first, ...others] = queue.filter((due) => !over.includes(due.alarmId));

  if (
    !first &&
    isStarting &&
    session &&
    wasForgotten(session, status, context)
  ) {
    return ringAgain(session);
  }
  const next =
    status.ring && first
      ? ringing(state, status.ring, first, others, context)
      : silent(state, status, context);
  const followed = next && {
    ...next,
    finished: finished.map(({ key }) => key),
  };
  return to(equal(followed, session) ? session : followed, ...effects);
}

function ringing(
  { session, isStarting, dozes }: RingState,
  ring: Ring,
  first: Queued,
  others: Queued[],
  context: RingContext,
): RingSession {
  const isSame = session && isSounding(session) && session.id === first.key;
  const fromPhone = {
    waiting: others
      .filter(({ alarmId }) => alarmId !== first.alarmId)
      .map(
        (due) =>
          (isSame && session.waiting.find(({ id }) => id === due.alarmId)) ||
          snapshot(due, context).alarm,
      ),
    volumeLowerAttempts: Math.max(
      ring.attempts,
      isSame ? session.volumeLowerAttempts : 0,
    ),
    wentIdle: ring.dozes > 0 || Boolean(isSame && session.wentIdle),
  };
  if (!isSame) {
    return newSession(
      {
        ...snapshot(first, context),
        ...(!isStarting && earlyProgress(session, first)),
        ...fromPhone,
        id: first.key,
        state: "ringing",
        ringMs: ring.ringMs,
      },
      context.now - ring.ringMs,
    );
  }

  const wasQuesting = session.state === "questing";
  const hasBegun = wasQuesting || session.currentStep + session.stepMs > 0;
  return {
    ...session,
    ...(session.borrowsChain && !hasBegun && snapshot(first, context)),
    ...fromPhone,
    ...((isStarting || ring.dozes > dozes) && { state: "ringing" }),
    ...(isStarting && {
      ringMs: Math.max(session.ringMs, ring.ringMs),
      deaths: session.deaths + Number(wasQuesting),
    }),
  };
}

/** Steps finished under "I'm up" count if the alarm rings with its chain still open. */
function earlyProgress(
  session: RingSession | null,
  { alarmId, local }: Queued,
): Partial<RingSession> {
  if (session?.mode !== "early" || !isOpen(session)) return {};
  const { alarm, currentStep, swap, swaps, stepMs } = session;
  const isThisRing = alarm.id === alarmId && alarm.nextLocal === local;
  return isThisRing ? { alarm, currentStep, swap, swaps, stepMs } : {};
}

function silent(
  { session, isStarting }: RingState,
  status: RingStatus,
  context: RingContext,
): RingSession | null {
  const { check, sunrise } = status;
  const { now, alarms } = context;
  if (check) {
    if (session?.id === check.key) return session;
    const { alarm } = snapshot(check, context);
    const id = check.key;
    return newSession({ id, alarm, state: "questing", mode: "check" }, now);
  }

  const ended = session && isSounding(session) ? end(session, status) : session;
  const isStopping = ended?.state === "dismissed" && status.ring !== null;
  const isStillEarly =
    ended?.mode === "early" &&
    alarms.some(
      ({ id, nextLocal }) =>
        id === ended.alarmId && nextLocal === ended.alarm.nextLocal,
    );
  const isOnScreen = ended?.state === "dismissed" || isStillEarly;
  if (isStopping || (isOnScreen && !isStarting)) return ended;

  if (!sunrise) return ended?.state === "timedOut" ? ended : null;
  if (ended?.state === "pre" && ended.id === sunrise.key) return ended;
  const { alarm } = snapshot(sunrise, context);
  return newSession({ id: sunrise.key, alarm, state: "pre" }, now);
}

/** The phone ended this ring by itself. */
function end(session: RingSession, status: RingStatus): RingSession | null {
  const event = lastEventOf(session, status);
  if (event?.type === "undone") return null;
  return event?.type === "answered"
    ? { ...session, state: "dismissed", completedAt: toIso(event.at) }
    : { ...session, state: "timedOut", waiting: [] };
}

function lastEventOf(
  { alarmId }: RingSession,
  { events }: RingStatus,
): RingStatus["events"][number] | undefined {
  return events
    .filter(
      (each) => "occurrence" in each && each.occurrence.alarmId === alarmId,
    )
    .at(-1);
}

/** It was ringing within the hour, and the phone has lost all trace of that. */
function wasForgotten(
  session: RingSession,
  status: RingStatus,
  { now }: RingContext,
): boolean {
  const heardAt = Date.parse(session.startedAt) + session.ringMs;
  return (
    isSounding(session) &&
    !status.ring &&
    !lastEventOf(session, status) &&
    Math.abs(now - heardAt) < HOUR_MS
  );
}

function ringAgain(session: RingSession): Transition {
  const alarms = [session.alarm, ...session.waiting];
  const wasRaised =
    session.wentIdle || session.volumeLowerAttempts >= ATTEMPTS_TO_FULL_VOLUME;
  const loudest = Math.max(...alarms.map(({ volume }) => volume));
  const isLocked = alarms.some(({ volumeLock }) => volumeLock);
  return to(
    // The phone names such a ring after its alarm.
    { ...session, id: session.alarmId, state: "ringing" },
    ...alarms.map(({ id }): RingEffect => ["startRinging", id]),
    ["setVolumeLock", wasRaised ? VOLUME.max : loudest, isLocked],
  );
}
