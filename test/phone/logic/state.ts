// This folder stands in for android/…/logic, file for file. The reasons for its
// rules are written there, and the replay holds the two to the same answers.
import {
  type EventBody,
  type MirroredAlarm,
  type Occurrence,
  requestId,
  type RequestKind,
  type SchedulerEvent,
} from "#/core/device/AlarmScheduler";
import type { Zone } from "#/core/device/Clock";
import type { Due } from "#/core/scheduling/calendar";
import { instantOf, localAt } from "#/core/time/wallClock";

import { zoneNamed } from "../zones";

export type Call = "none" | "phone" | "internet";

export interface ClockReading {
  now: number;
  zone: string;
  monotonic: number;
  boot: number;
  exactAlarms: boolean;
}

export interface ClockDoubt {
  before: number;
  wentForward: boolean;
  errorMs: number;
  isBoot: boolean;
  sequence: number;
  untilUptime: number;
}

export interface Entry {
  alarm: MirroredAlarm;
  next: Due | null;
  sunriseAt: number | null;
  since: number;
  lockedUntil: number;
  latestAt: number | null;
}

export interface RingRecord {
  occurrence: Occurrence;
  missed?: boolean;
  sound?: string;
  seenAt: number;
  sequence: number;
  leftAhead?: boolean;
  timedOut?: boolean;
  markedAfter?: number;
}

export interface Queued {
  key: string;
  occurrence: Occurrence;
  alarm: MirroredAlarm;
  sound: string;
  round: number;
  undone?: boolean;
}

export interface Volume {
  level: number;
  locked: boolean;
  order: number;
}

export interface Ring {
  queue: [Queued, ...Queued[]];
  startedAt: number;
  timeoutAt: number;
  sound: string;
  soundSince: number;
  volume: Volume;
  vibrate: boolean;
  attempts: number;
  dozes: number;
  idleAt: number | null;
  gentleUntil: number;
  quietUntil: number | null;
  callQuietUntil: number | null;
  loweredTo: number | null;
  restoreAt: number | null;
  muted: boolean | null;
}

export interface Check {
  occurrence: Occurrence;
  alarm: MirroredAlarm;
  round: number;
  atMillis: number;
  latestAt: number | null;
  askedUntil: number | null;
}

export interface AlarmState {
  seen: ClockReading;
  uptime: number;
  doubts: ClockDoubt[];
  mirror: Entry[];
  /** Oldest first. */
  records: RingRecord[];
  ring: Ring | null;
  sunriseId: string | null;
  checks: Check[];
  lapsedChecks: Check[];
  events: SchedulerEvent[];
  lastSequence: number;
  volumeBefore: number | null;
  call: Call;
}

export interface AlarmRequest {
  id: string;
  kind: RequestKind;
  atMillis: number;
}

export function emptyState(seen: ClockReading): AlarmState {
  return {
    seen,
    uptime: 0,
    doubts: [],
    mirror: [],
    records: [],
    ring: null,
    sunriseId: null,
    checks: [],
    lapsedChecks: [],
    events: [],
    lastSequence: 0,
    volumeBefore: null,
    call: "none",
  };
}

export function zoneOf(state: AlarmState): Zone {
  return zoneNamed(state.seen.zone);
}

export function dueAt(state: AlarmState, atMillis: number): Due {
  return { local: localAt(atMillis, zoneOf(state)), atMillis };
}

export function dueIn(state: AlarmState, local: string): Due {
  return { local, atMillis: instantOf(local, zoneOf(state)) };
}

export function occurrenceOf(alarm: MirroredAlarm, due: Due): Occurrence {
  const { id: alarmId, saveId, purpose, label } = alarm;
  const id = `${alarmId}@${due.atMillis}`;
  return { ...due, id, alarmId, saveId, purpose, label };
}

export function entryOf(
  state: AlarmState,
  id: string | null,
): Entry | undefined {
  if (id === null) return undefined;
  return state.mirror.find(({ alarm }) => alarm.id === id);
}

export function sunriseOf(
  state: AlarmState,
): { alarm: MirroredAlarm; next: Due } | null {
  const entry = entryOf(state, state.sunriseId);
  return entry?.next ? { alarm: entry.alarm, next: entry.next } : null;
}

export function askedCheck({ checks }: AlarmState): Check | undefined {
  return checks.find(({ askedUntil }) => askedUntil !== null);
}

export function isSounding(state: AlarmState): boolean {
  return Boolean(state.ring ?? askedCheck(state) ?? sunriseOf(state));
}

export function nextCheckAt({ ring, checks }: AlarmState): number | null {
  const waiting = checks.filter(({ askedUntil }) => askedUntil === null);
  if (ring || waiting.length === 0) return null;
  return Math.min(...waiting.map(({ atMillis }) => atMillis));
}

export function byText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function requestsOf(state: AlarmState): AlarmRequest[] {
  const request = (
    alarmId: string,
    kind: RequestKind,
    atMillis: number | null = null,
  ): AlarmRequest[] =>
    atMillis === null ? [] : [{ id: requestId(alarmId, kind), kind, atMillis }];
  return state.mirror
    .flatMap(({ alarm, next, sunriseAt }) => [
      ...request(alarm.id, "main", next?.atMillis),
      ...request(alarm.id, "pre", sunriseAt),
    ])
    .concat(request("check", "main", nextCheckAt(state)))
    .sort((a, b) => a.atMillis - b.atMillis || byText(a.id, b.id));
}

export function tell(state: AlarmState, event: EventBody): void {
  state.lastSequence += 1;
  const stamp = { sequence: state.lastSequence, at: state.seen.now };
  state.events.push({ ...event, ...stamp });
}
