import { MINUTE_MS, SECOND_MS } from "#/core/time/units";

import { catchUp } from "./catchUp";
import { addDoubt, doubtsCorrected, doubtSetting } from "./clockDoubt";
import { followWallClock } from "./mirror";
import { awaitAnswer, setLevel } from "./ringing";
import { afterSilence } from "./ringTimers";
import { type AlarmState, type ClockReading, dueAt, tell } from "./state";
import {
  doubtReturnedTo,
  isAhead,
  reviveDates,
  undoMissesOfZone,
  undoThePast,
  undoWhatCameTooSoon,
} from "./undo";

const SMALLEST_SET_MS = 2 * SECOND_MS;
const GUARDED_MS = 30 * MINUTE_MS;
const BOOT_HEARD_MS = 10 * MINUTE_MS;

type Timer = [at: number, latestAt: number | null];

export function observe(state: AlarmState, reading: ClockReading): void {
  const { seen } = state;
  const { now, monotonic } = reading;
  const rebooted = reading.boot !== seen.boot || monotonic < seen.monotonic;
  const passedMs = rebooted ? 0 : monotonic - seen.monotonic;
  const expected = seen.now + passedMs;
  const wasSet = !rebooted && Math.abs(now - expected) >= SMALLEST_SET_MS;
  const zoneChanged = reading.zone !== seen.zone;

  state.seen = reading;
  state.uptime += passedMs;
  state.doubts = state.doubts.filter((it) => it.untilUptime >= state.uptime);
  if (!state.doubts.some(({ isBoot }) => isBoot)) state.lapsedChecks = [];
  let forcedIds: string[] = [];
  if (wasSet && doubtsCorrected(state, expected).length === 0) {
    forcedIds = guardedIds(state, expected, now);
  } else if (zoneChanged) {
    const locked = state.mirror.filter((it) => it.lockedUntil > state.uptime);
    forcedIds = [
      ...guardedIds(state, now, now + GUARDED_MS),
      ...locked.map(({ alarm }) => alarm.id),
    ];
  }
  if (wasSet || zoneChanged) keepLocks(state, expected);
  if (rebooted) afterBoot(state, expected);
  if (wasSet) afterClockSet(state, expected);
  if (rebooted || wasSet) reviveDates(state);
  if (zoneChanged) undoMissesOfZone(state);
  if (rebooted || wasSet || zoneChanged) followWallClock(state);

  if (rebooted) afterSilence(state, now - expected, "phoneOff");
  else afterSilence(state, passedMs, "stopped");
  catchUp(state, {
    forcedIds,
    reasonFor(atMillis) {
      if (wasSet || zoneChanged) return undefined;
      if (atMillis < now - monotonic) {
        return rebooted && monotonic < BOOT_HEARD_MS ? "phoneOff" : undefined;
      }
      return reading.exactAlarms && seen.exactAlarms ? "stopped" : undefined;
    },
  });
}

function guardedIds(
  { mirror }: AlarmState,
  after: number,
  through: number,
): string[] {
  return mirror
    .filter(
      ({ next }) => next && next.atMillis > after && next.atMillis <= through,
    )
    .flatMap(({ alarm }) => (alarm.guarded ? alarm.id : []));
}

function keepLocks({ mirror, uptime }: AlarmState, expected: number): void {
  for (const entry of mirror.filter(({ alarm }) => alarm.guarded)) {
    const leftMs = (entry.next?.atMillis ?? expected) - expected;
    if (leftMs > 0 && leftMs <= GUARDED_MS) entry.lockedUntil = uptime + leftMs;
  }
}

function afterBoot(state: AlarmState, lastSeen: number): void {
  const { ring, seen } = state;
  if (ring) {
    if (ring.idleAt !== null) awaitAnswer(ring, state.uptime);
    setLevel(ring, ring.volume.level);
    ring.gentleUntil = 0;
  }
  const isCorrection =
    seen.now < lastSeen
      ? doubtReturnedTo(state)
      : doubtsCorrected(state, lastSeen).some(({ isBoot }) => isBoot);
  if (isCorrection) {
    afterClockSet(state, lastSeen);
    return addDoubt(state, seen.now, true);
  }
  undoWhatCameTooSoon(state);
  addDoubt(state, lastSeen, true);
  if (seen.now >= lastSeen) return;
  moveTimers(state, (at, latestAt) => [
    at + seen.now - lastSeen,
    latestAt ?? at,
  ]);
  markWhatIsAhead(state);
}

function afterClockSet(state: AlarmState, expected: number): void {
  const corrected = doubtsCorrected(state, expected);
  moveTimers(state, (at, latestAt) => {
    const moved = at + state.seen.now - expected;
    return corrected.length > 0 && latestAt !== null
      ? [Math.min(moved, latestAt), null]
      : [moved, latestAt];
  });
  for (const doubt of corrected)
    if (!doubt.wentForward) undoThePast(state, doubt);
  undoWhatCameTooSoon(state);
  for (const entry of state.mirror)
    entry.since = Math.min(entry.since, state.seen.now);
  doubtSetting(state, expected);
  markWhatIsAhead(
    state,
    Math.min(...corrected.map(({ sequence }) => sequence)),
  );
}

function markWhatIsAhead(state: AlarmState, takenBackFrom = Infinity): void {
  for (const record of state.records) {
    if ((record.markedAfter ?? Infinity) < takenBackFrom) continue;
    record.leftAhead = isAhead(state, record.seenAt);
    record.markedAfter = record.leftAhead ? state.lastSequence : undefined;
  }
  tell(state, { type: "clockSet" });
}

function moveTimers(state: AlarmState, move: (...timer: Timer) => Timer): void {
  for (const check of state.checks) {
    [check.atMillis, check.latestAt] = move(check.atMillis, check.latestAt);
  }
  for (const entry of state.mirror) {
    if (entry.alarm.purpose === "alarm" || !entry.next) continue;
    const [at, latestAt] = move(entry.next.atMillis, entry.latestAt);
    Object.assign(entry, { next: dueAt(state, at), latestAt });
  }
}
