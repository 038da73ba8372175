import { DAY_MS, HOUR_MS, MINUTE_MS } from "#/core/time/units";
import { dateOf } from "#/core/time/wallClock";

import { hasLapsed, TOO_LATE_MS } from "./check";
import { advance } from "./mirror";
import { forget, recordsOf, SAME_MORNING_MS } from "./ringRecord";
import {
  type AlarmState,
  type ClockDoubt,
  dueIn,
  type Entry,
  entryOf,
  type RingRecord,
  tell,
} from "./state";

const CLOCK_SLACK_MS = 10 * MINUTE_MS;
const LONGEST_TIMER_MS = 2 * HOUR_MS;
const YEAR_MS = 365 * DAY_MS;

export function isAhead(state: AlarmState, atMillis: number): boolean {
  return atMillis > state.seen.now + CLOCK_SLACK_MS;
}

export function doubtReturnedTo({
  doubts,
  seen,
}: AlarmState): ClockDoubt | undefined {
  return doubts.find(({ before }) => seen.now >= before - HOUR_MS);
}

export function undoWhatCameTooSoon(state: AlarmState): void {
  const { now } = state.seen;
  const doubt = doubtReturnedTo(state);
  if (!doubt) return;
  reviveChecks(state);
  state.records
    .filter((it) => it.sequence > doubt.sequence && wasTooSoon(state, it))
    .reverse()
    .forEach((record) => undo(state, record));
  for (const entry of state.mirror) {
    const { id, onceOn, saveId } = entry.alarm;
    const isUsedUp =
      onceOn &&
      recordsOf(state, id).some((it) => it.occurrence.saveId === saveId);
    if (entry.since > now && !entry.next && !isUsedUp)
      advance(state, entry, now);
  }
}

function reviveChecks(state: AlarmState): void {
  const { lapsedChecks, seen } = state;
  const owed = lapsedChecks.filter(
    (it) => !hasLapsed(state, it) && it.atMillis - seen.now <= LONGEST_TIMER_MS,
  );
  state.lapsedChecks = lapsedChecks.filter((it) => !owed.includes(it));
  state.checks.push(...owed.map((it) => ({ ...it, askedUntil: null })));
}

export function reviveDates(state: AlarmState): void {
  const { now } = state.seen;
  for (const entry of state.mirror) {
    const { id, onceOn, purpose } = entry.alarm;
    if (entry.next || onceOn || purpose !== "alarm") continue;
    const rungAt = recordsOf(state, id)
      .filter(({ missed }) => !missed)
      .map((record) => instantNow(state, record));
    const revived: Entry = { ...entry };
    advance(state, revived, Math.max(now, ...rungAt));
    if (revived.next && revived.next.atMillis <= now + YEAR_MS)
      Object.assign(entry, revived);
  }
}

export function undoThePast(state: AlarmState, doubt: ClockDoubt): void {
  const trueSince = Math.min(doubt.before, state.seen.now);
  state.records
    .filter(
      (it) => it.sequence > doubt.sequence && wasInThePast(state, it, doubt),
    )
    .reverse()
    .forEach((record) => undo(state, record, trueSince));
  for (const entry of state.mirror)
    entry.since = Math.max(entry.since, trueSince);
}

export function undoMissesOfZone(state: AlarmState): void {
  const isAnotherMorning = (record: RingRecord): boolean =>
    instantNow(state, record) - record.occurrence.atMillis > SAME_MORNING_MS;
  state.records
    .filter(({ occurrence }) => occurrence.purpose === "alarm")
    .filter((it) => it.missed || (it.timedOut && isAnotherMorning(it)))
    .filter((it) => it.seenAt <= state.seen.now && canStillRing(state, it))
    .reverse()
    .forEach((record) => undo(state, record));
}

function wasTooSoon(state: AlarmState, record: RingRecord): boolean {
  const { purpose, atMillis } = record.occurrence;
  const isTrueTimer =
    purpose !== "alarm" &&
    (record.seenAt - atMillis < MINUTE_MS ||
      atMillis - state.seen.now > LONGEST_TIMER_MS);
  if (isTrueTimer) return false;
  return record.missed
    ? canStillRing(state, record)
    : isAhead(state, Math.min(record.seenAt, atMillis));
}

function wasInThePast(
  state: AlarmState,
  { occurrence }: RingRecord,
  doubt: ClockDoubt,
): boolean {
  const onceOn = entryOf(state, occurrence.alarmId)?.alarm.onceOn;
  if (occurrence.purpose !== "alarm") return false;
  return onceOn
    ? dateOf(occurrence.local) < onceOn
    : occurrence.atMillis < doubt.before - TOO_LATE_MS;
}

function canStillRing(state: AlarmState, record: RingRecord): boolean {
  return instantNow(state, record) > state.seen.now - TOO_LATE_MS;
}

function instantNow(state: AlarmState, { occurrence }: RingRecord): number {
  const { purpose, local, atMillis } = occurrence;
  return purpose === "alarm" ? dueIn(state, local).atMillis : atMillis;
}

export function undo(
  state: AlarmState,
  record: RingRecord,
  owedAfter: number = Math.min(state.seen.now, instantNow(state, record) - 1),
): void {
  const { occurrence } = record;
  const { id, local, atMillis } = occurrence;
  forget(state, occurrence);
  for (const queued of state.ring?.queue ?? []) {
    if (queued.occurrence.id === id) queued.undone = true;
  }
  for (const list of ["checks", "lapsedChecks"] as const)
    state[list] = state[list].filter((check) => check.occurrence.id !== id);
  tell(state, { type: "undone", occurrence });

  const entry = entryOf(state, occurrence.alarmId);
  if (entry?.alarm.saveId !== occurrence.saveId) return;
  if (entry.alarm.purpose === "alarm") {
    advance(state, entry, owedAfter);
    entry.since = owedAfter;
  } else {
    entry.next = { local, atMillis };
  }
}
