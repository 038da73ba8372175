import type { Occurrence } from "#/core/device/AlarmScheduler";
import type { Due } from "#/core/scheduling/calendar";
import type { MissReason } from "#/models/Journal";

import { runChecks, TOO_LATE_MS } from "./check";
import { advance, leadMs, moveOn } from "./mirror";
import { joinRing } from "./ringing";
import { hasRung, recordsOf, remember, soundInTurn } from "./ringRecord";
import {
  type AlarmState,
  askedCheck,
  byText,
  dueIn,
  type Entry,
  entryOf,
  isSounding,
  occurrenceOf,
  tell,
} from "./state";

export interface Gap {
  forcedIds: string[];
  reasonFor(atMillis: number): MissReason | undefined;
}

export function catchUp(state: AlarmState, gap?: Gap): void {
  for (;;) {
    const [entry] = dueEntries(state, ({ next }) => next?.atMillis ?? null);
    if (!entry?.next) break;
    fire(state, entry, entry.next, gap);
  }
  runChecks(state);
  followSunrise(state);
}

function dueEntries(
  state: AlarmState,
  timeOf: (entry: Entry) => number | null,
): Entry[] {
  const at = (entry: Entry): number => timeOf(entry) ?? Infinity;
  return state.mirror
    .filter((entry) => at(entry) <= state.seen.now)
    .sort((a, b) => at(a) - at(b) || byText(a.alarm.id, b.alarm.id));
}

function fire(state: AlarmState, entry: Entry, due: Due, gap?: Gap): void {
  const { alarm } = entry;
  const occurrence = occurrenceOf(alarm, due);
  const tooLateUpTo = state.seen.now - TOO_LATE_MS;
  const excused = excusedUpTo(state, entry);
  if (alarm.purpose === "alarm" && hasRung(state, alarm, due)) {
    const isSinceSave = recordsOf(state, alarm.id).some(
      (kept) => kept.occurrence.saveId === alarm.saveId,
    );
    return (isSinceSave ? moveOn : advance)(state, entry, due.atMillis);
  }
  if (due.atMillis > tooLateUpTo || gap?.forcedIds.includes(alarm.id)) {
    const sound = soundInTurn(state, alarm);
    tell(state, { type: "fired", occurrence });
    remember(state, { occurrence, sound });
    joinRing(state, { occurrence, alarm, sound, round: 0 });
  } else if (due.atMillis <= excused) {
    return advance(state, entry, Math.min(excused, tooLateUpTo));
  } else {
    miss(state, occurrence, gap?.reasonFor(due.atMillis));
  }
  moveOn(state, entry, Math.max(due.atMillis, tooLateUpTo));
}

export function miss(
  state: AlarmState,
  occurrence: Occurrence,
  reason?: MissReason,
): void {
  tell(state, { type: "missed", occurrence, reason });
  remember(state, { occurrence, missed: true });
  const entry = entryOf(state, occurrence.alarmId);
  if (entry) entry.since = state.seen.now - TOO_LATE_MS;
}

function excusedUpTo(state: AlarmState, { alarm, since }: Entry): number {
  if (alarm.purpose !== "alarm") return -Infinity;
  const eve = alarm.onceOn
    ? dueIn(state, `${alarm.onceOn}T00:00`).atMillis - 1
    : -Infinity;
  return Math.max(eve, since <= state.seen.now ? since : -Infinity);
}

function followSunrise(state: AlarmState): void {
  const isInLeadTime = (entry?: Entry): boolean =>
    Boolean(
      entry?.next &&
      entry.next.atMillis - state.seen.now <= leadMs(entry.alarm),
    );
  const showing = entryOf(state, state.sunriseId);
  if (!isInLeadTime(showing) || state.ring || askedCheck(state)) {
    state.sunriseId = null;
  }
  for (const entry of dueEntries(state, ({ sunriseAt }) => sunriseAt)) {
    entry.sunriseAt = null;
    if (!isSounding(state) && isInLeadTime(entry)) {
      state.sunriseId = entry.alarm.id;
    }
  }
}
