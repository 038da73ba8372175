import type { MirroredAlarm, Occurrence } from "#/core/device/AlarmScheduler";
import type { Due } from "#/core/scheduling/calendar";
import { HOUR_MS } from "#/core/time/units";
import { STANDARD_SOUND } from "#/models/Sound";

import { type AlarmState, entryOf, type RingRecord } from "./state";

export const SAME_MORNING_MS = 3 * HOUR_MS;
const RECORDS_AN_ALARM = 14;
const REMEMBERED_GONE_ALARMS = 20;

export function recordsOf(state: AlarmState, alarmId: string): RingRecord[] {
  return state.records.filter((kept) => kept.occurrence.alarmId === alarmId);
}

export function hasRung(
  state: AlarmState,
  alarm: MirroredAlarm,
  due: Due,
): boolean {
  return recordsOf(state, alarm.id).some(
    ({ occurrence, missed, leftAhead, seenAt }) =>
      occurrence.local === due.local &&
      Math.abs(occurrence.atMillis - due.atMillis) <= SAME_MORNING_MS &&
      !missed &&
      !leftAhead &&
      (occurrence.saveId === alarm.saveId || seenAt < occurrence.atMillis),
  );
}

export function remember(
  state: AlarmState,
  record: Pick<RingRecord, "occurrence" | "missed" | "sound">,
): void {
  const { alarmId } = record.occurrence;
  forget(state, record.occurrence);
  const stamp = { seenAt: state.seen.now, sequence: state.lastSequence };
  state.records.push({ ...record, ...stamp });

  const tooOld = recordsOf(state, alarmId).slice(0, -RECORDS_AN_ALARM);
  const newestFirst = state.records.map((kept) => kept.occurrence.alarmId);
  const longGone = [...new Set(newestFirst.reverse())]
    .filter((id) => id !== alarmId && !entryOf(state, id))
    .slice(REMEMBERED_GONE_ALARMS);
  state.records = state.records.filter(
    (kept) =>
      !tooOld.includes(kept) && !longGone.includes(kept.occurrence.alarmId),
  );
}

export function forget(state: AlarmState, { id }: Occurrence): void {
  state.records = state.records.filter((kept) => kept.occurrence.id !== id);
}

export function soundInTurn(
  state: AlarmState,
  { id, sounds }: MirroredAlarm,
): string {
  const last = recordsOf(state, id).findLast(({ sound }) => sound)?.sound ?? "";
  return sounds[(sounds.indexOf(last) + 1) % sounds.length] ?? STANDARD_SOUND;
}
