import type { MirroredAlarm, Occurrence } from "#/core/device/AlarmScheduler";
import { HOUR_MS, MINUTE_MS } from "#/core/time/units";
import { STANDARD_VOLUME, VOLUME } from "#/models/Alarm";
import { STANDARD_SOUND } from "#/models/Sound";

import { forget } from "./ringRecord";
import {
  type AlarmState,
  type Check,
  dueAt,
  entryOf,
  occurrenceOf,
  type Queued,
  type Ring,
  tell,
} from "./state";

const TIMEOUT_MS = HOUR_MS;
export const GENTLE_MS = MINUTE_MS;
const MOST_CHECKS = 3;

const STANDARD_ALARM: Omit<MirroredAlarm, "id"> = {
  cycle: null,
  added: [],
  omitted: [],
  saveId: "",
  purpose: "alarm",
  onceOn: null,
  label: "",
  sounds: [STANDARD_SOUND],
  spareSound: STANDARD_SOUND,
  volume: STANDARD_VOLUME,
  vibrate: true,
  volumeLock: false,
  gentleStart: false,
  quietQuests: false,
  guarded: false,
  preAlarmMinutes: 0,
  checkMinutes: 0,
  definition: "{}",
  context: "",
};

export function setLevel(
  ring: Ring,
  level: number,
  locked: boolean = ring.volume.locked,
): void {
  ring.volume = { level, locked, order: ring.volume.order + 1 };
  ring.loweredTo = null;
  ring.restoreAt = null;
}

export function setFullVolume(ring: Ring): void {
  setLevel(ring, VOLUME.max);
  ring.gentleUntil = 0;
  ring.quietUntil = 0;
}

export function awaitAnswer(ring: Ring, from: number): void {
  ring.idleAt = null;
  ring.timeoutAt = from + TIMEOUT_MS;
}

export function joinRing(
  state: AlarmState,
  joining: Omit<Queued, "key">,
  key: string = `${joining.occurrence.id}#${state.lastSequence}`,
): void {
  const newcomer = { ...joining, key };
  if (state.ring) admit(state.ring, newcomer, state.uptime);
  state.ring ??= ringOf(newcomer, state.uptime);
  if (!newcomer.alarm.gentleStart || newcomer.round) state.ring.gentleUntil = 0;
  state.sunriseId = null;
  for (const check of state.checks) check.askedUntil = null;
}

function ringOf(first: Queued, uptime: number): Ring {
  const { volume: level, volumeLock: locked, vibrate } = first.alarm;
  return {
    queue: [first],
    startedAt: uptime,
    timeoutAt: uptime + TIMEOUT_MS,
    sound: first.sound,
    soundSince: uptime,
    volume: { level, locked, order: 0 },
    vibrate,
    attempts: 0,
    dozes: 0,
    idleAt: null,
    gentleUntil: uptime + GENTLE_MS,
    quietUntil: null,
    callQuietUntil: null,
    loweredTo: null,
    restoreAt: null,
    muted: null,
  };
}

function admit(ring: Ring, newcomer: Queued, uptime: number): void {
  const { alarm, occurrence, sound } = newcomer;
  const isThere = ring.queue.some(
    (queued) => queued.occurrence.id === occurrence.id && !queued.undone,
  );
  if (!isThere) ring.queue.push(newcomer);
  const { level, locked } = ring.volume;
  setLevel(ring, Math.max(level, alarm.volume), locked || alarm.volumeLock);
  ring.vibrate ||= alarm.vibrate;
  ring.timeoutAt = uptime + TIMEOUT_MS;
  if (ring.idleAt === null) Object.assign(ring, { sound, soundSince: uptime });
}

export function ringAgain(state: AlarmState, id: string): void {
  if (state.ring?.queue.some(({ alarm }) => alarm.id === id)) return;
  const known = entryOf(state, id)?.alarm ?? STANDARD_ALARM;
  const alarm = { ...known, id, gentleStart: false };
  const occurrence = occurrenceOf(alarm, dueAt(state, state.seen.now));
  const [sound = STANDARD_SOUND] = alarm.sounds;
  joinRing(state, { occurrence, alarm, sound, round: 0 }, id);
}

export function answer(
  state: AlarmState,
  alarmId: string,
  swaps: number,
): void {
  if (!state.ring) return;
  const { startedAt, dozes } = state.ring;
  const finish = { takenMs: state.uptime - startedAt, dozes, swaps };
  const left = leaveRing(state, ({ alarm }) => alarm.id === alarmId);
  for (const { occurrence, alarm, round } of left) {
    tell(state, { type: "answered", occurrence, ...finish, lastResort: false });
    planCheck(state, occurrence, alarm, round + 1);
  }
  postponeChecks(state);
}

export function withdraw(state: AlarmState, id: string): void {
  const left = leaveRing(
    state,
    ({ alarm, round }) => alarm.id === id && !round,
  );
  for (const { occurrence } of left) {
    forget(state, occurrence);
    tell(state, { type: "undone", occurrence });
  }
}

/** Returns those of the leaving alarms that really rang. */
export function leaveRing(
  state: AlarmState,
  isLeaving: (queued: Queued) => boolean,
): Queued[] {
  const { ring, uptime } = state;
  if (!ring) return [];
  const leaving = ring.queue.filter(isLeaving);
  const [first, ...others] = ring.queue.filter((queued) => !isLeaving(queued));
  if (first && first !== ring.queue[0]) {
    awaitAnswer(ring, uptime);
    Object.assign(ring, { sound: first.sound, soundSince: uptime });
  }
  if (first) ring.queue = [first, ...others];
  else state.ring = null;
  for (const { undone, occurrence } of leaving) {
    const isRemembered = state.records.some(
      (kept) => kept.occurrence.id === occurrence.id,
    );
    if (undone && !isRemembered) tell(state, { type: "undone", occurrence });
  }
  return leaving.filter(({ undone }) => !undone);
}

export function planCheck(
  state: AlarmState,
  occurrence: Occurrence,
  alarm: MirroredAlarm,
  round: number,
): void {
  if (alarm.checkMinutes === 0 || round > MOST_CHECKS) return;
  const atMillis = state.seen.now + alarm.checkMinutes * MINUTE_MS;
  const isOthers = (check: Check): boolean => check.alarm.id !== alarm.id;
  state.lapsedChecks = state.lapsedChecks.filter(isOthers);
  state.checks = [
    ...state.checks.filter(isOthers),
    { occurrence, alarm, round, atMillis, latestAt: null, askedUntil: null },
  ];
}

export function postponeChecks({ checks, seen }: AlarmState): void {
  for (const check of checks) {
    check.atMillis = seen.now + check.alarm.checkMinutes * MINUTE_MS;
    check.latestAt = null;
  }
}
