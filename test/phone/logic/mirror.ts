import type { MirroredAlarm, RequestKind } from "#/core/device/AlarmScheduler";
import { type Due, ringsAfter } from "#/core/scheduling/calendar";
import { MINUTE_MS } from "#/core/time/units";

import { answer, planCheck } from "./ringing";
import { hasRung, remember } from "./ringRecord";
import {
  type AlarmState,
  dueAt,
  dueIn,
  type Entry,
  entryOf,
  occurrenceOf,
  tell,
  zoneOf,
} from "./state";

export function leadMs({ preAlarmMinutes }: MirroredAlarm): number {
  return preAlarmMinutes * MINUTE_MS;
}

export function putRequest(
  state: AlarmState,
  kind: RequestKind,
  alarm: MirroredAlarm,
  due: Due,
): void {
  const known = entryOf(state, alarm.id);
  if (kind === "main") {
    const since = Math.min(state.seen.now, due.atMillis - 1);
    const lockedUntil = known?.lockedUntil ?? 0;
    const entry = {
      alarm,
      next: due,
      lockedUntil,
      sunriseAt: null,
      since,
      latestAt: null,
    };
    replan(state, entry);
    if (known) Object.assign(known, entry);
    else state.mirror.push(entry);
  } else if (known?.next?.atMillis === due.atMillis + leadMs(alarm)) {
    known.sunriseAt = due.atMillis;
  }
}

export function removeRequest(state: AlarmState, id: string): void {
  const entry = entryOf(state, id.slice(0, id.lastIndexOf(":")));
  if (!entry) return;
  entry.sunriseAt = null;
  if (id.endsWith(":main")) {
    state.mirror = state.mirror.filter((other) => other !== entry);
  }
}

export function followWallClock(state: AlarmState): void {
  state.mirror.forEach((entry) => replan(state, entry));
}

function replan(state: AlarmState, entry: Entry): void {
  if (!entry.next) return;
  if (entry.alarm.purpose !== "alarm") {
    entry.next = dueAt(state, entry.next.atMillis);
    return;
  }
  const due = dueIn(state, entry.next.local);
  if (due.atMillis > state.seen.now)
    return advance(state, entry, state.seen.now);
  if (entry.next.atMillis > entry.since) {
    entry.since = Math.min(entry.since, due.atMillis - 1);
  }
  entry.next = due;
}

export function advance(state: AlarmState, entry: Entry, after: number): void {
  const { alarm } = entry;
  const rings = ringsAfter(alarm, after, zoneOf(state));
  let next = rings.next().value;
  while (next && hasRung(state, alarm, next)) next = rings.next().value;

  const sunriseAt =
    next && leadMs(alarm) ? next.atMillis - leadMs(alarm) : null;
  const isOwed =
    (sunriseAt ?? 0) > state.seen.now ||
    next?.local !== entry.next?.local ||
    entry.sunriseAt !== null;
  entry.next = next ?? null;
  entry.sunriseAt = isOwed ? sunriseAt : null;
}

export function moveOn(state: AlarmState, entry: Entry, after: number): void {
  entry.lockedUntil = 0;
  entry.since = Math.min(after, state.seen.now);
  if (entry.alarm.onceOn === null) advance(state, entry, after);
  else Object.assign(entry, { next: null, sunriseAt: null });
}

export function finishEarly(
  state: AlarmState,
  alarmId: string,
  local: string,
  finish: { takenMs: number; swaps: number },
): void {
  const isRinging = state.ring?.queue.some(
    ({ alarm, occurrence }) =>
      alarm.id === alarmId && occurrence.local === local,
  );
  if (isRinging) return answer(state, alarmId, finish.swaps);
  const entry = entryOf(state, alarmId);
  if (entry?.next?.local !== local) return;
  const occurrence = occurrenceOf(entry.alarm, entry.next);
  const details = { ...finish, dozes: 0, lastResort: false };
  tell(state, { type: "early", occurrence, ...details });
  remember(state, { occurrence });
  moveOn(state, entry, occurrence.atMillis);
  planCheck(state, occurrence, entry.alarm, 1);
}
