import { MINUTE_MS } from "#/core/time/units";
import type { MissReason } from "#/models/Journal";
import { isBuiltIn } from "#/models/Sound";

import { miss } from "./catchUp";
import { TOO_LATE_MS } from "./check";
import {
  awaitAnswer,
  leaveRing,
  postponeChecks,
  setFullVolume,
  setLevel,
} from "./ringing";
import { type AlarmState, type Call, type Queued, tell } from "./state";
import { undo } from "./undo";

const QUIET_MS = 3 * MINUTE_MS;
const CALL_QUIET_MS = 2 * MINUTE_MS;
const LOWERED_MS = MINUTE_MS;
const ATTEMPTS_TO_FULL_VOLUME = 3;
const OWN_SOUND_MS = 5 * MINUTE_MS;
const SURELY_STOPPED_MS = 15 * MINUTE_MS;

export function afterSilence(
  state: AlarmState,
  silentMs: number,
  reason: MissReason,
): void {
  if (silentMs < TOO_LATE_MS) {
    return runTimers(state, silentMs >= SURELY_STOPPED_MS ? reason : undefined);
  }
  for (const { occurrence } of leaveRing(state, () => true)) {
    miss(state, occurrence, reason);
  }
}

export function runTimers(
  state: AlarmState,
  timeoutReason: MissReason = "unanswered",
): void {
  const { ring, uptime } = state;
  if (!ring) return;
  if (ring.idleAt !== null) {
    if (ring.idleAt > uptime) return;
    awaitAnswer(ring, ring.idleAt);
    setFullVolume(ring);
    ring.dozes += 1;
  }
  if ((ring.restoreAt ?? Infinity) <= uptime) setLevel(ring, ring.volume.level);
  if (!isBuiltIn(ring.sound) && uptime - ring.soundSince >= OWN_SOUND_MS) {
    ring.sound = ring.queue[0].alarm.spareSound;
  }
  if (uptime < ring.timeoutAt) return;
  const reason = ring.muted ? "muted" : timeoutReason;
  leaveRing(state, () => true).forEach((it) => timeOut(state, it, reason));
  postponeChecks(state);
}

function timeOut(
  state: AlarmState,
  { occurrence, alarm, round }: Queued,
  reason: MissReason,
): void {
  const record = state.records.find(
    (kept) => kept.occurrence.id === occurrence.id && round === 0,
  );
  if (record && occurrence.local < (alarm.onceOn ?? ""))
    return undo(state, record, state.seen.now);
  if (record) record.timedOut = true;
  tell(state, { type: "timedOut", occurrence, reason });
}

/** Android's service ticks all the time. The stand-in wakes only for these. */
export function msToNextTimer({ ring, checks, uptime }: AlarmState): number {
  const times = [
    ...checks.map(({ askedUntil }) => askedUntil),
    ring?.idleAt,
    ring?.timeoutAt,
    ring?.restoreAt,
    ring?.gentleUntil,
    ring?.quietUntil,
    ring?.callQuietUntil,
    ring && !isBuiltIn(ring.sound) ? ring.soundSince + OWN_SOUND_MS : null,
  ];
  return Math.min(
    ...times.map((at) => (at && at > uptime ? at - uptime : Infinity)),
  );
}

export function setIdleDeadline(
  { ring, uptime }: AlarmState,
  afterMs: number | null,
): void {
  if (!ring) return;
  if (afterMs !== null) {
    ring.idleAt = uptime + afterMs;
    ring.quietUntil ??= uptime + QUIET_MS;
  } else if (ring.idleAt !== null) {
    awaitAnswer(ring, uptime);
  }
}

export function countAttempt({ ring }: AlarmState): void {
  if (!ring?.volume.locked) return;
  ring.attempts += 1;
  if (ring.attempts === ATTEMPTS_TO_FULL_VOLUME) setFullVolume(ring);
}

export function noteLowered(
  { ring, uptime }: AlarmState,
  level: number | null,
): void {
  if (!ring) return;
  ring.loweredTo = level;
  ring.restoreAt =
    level === null ? null : (ring.restoreAt ?? uptime + LOWERED_MS);
}

export function noteAudio(state: AlarmState, call: Call, muted: boolean): void {
  const { ring, uptime } = state;
  state.call = call;
  if (!ring) return;
  if (call === "internet") ring.callQuietUntil ??= uptime + CALL_QUIET_MS;
  ring.muted = muted && ring.muted !== false;
}
