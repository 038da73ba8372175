import type { MirroredAlarm, RequestKind } from "#/core/device/AlarmScheduler";

import { passChecks } from "./check";
import {
  finishEarly,
  followWallClock,
  putRequest,
  removeRequest,
} from "./mirror";
import { answer, ringAgain, setLevel, withdraw } from "./ringing";
import { countAttempt, setIdleDeadline } from "./ringTimers";
import type { AlarmState } from "./state";

/** The methods of `Scheduler.kt`. */
const ORDERS = {
  tick: (_state: AlarmState) => {},
  rearm: followWallClock,
  /** A re-arm in a new process. */
  restart: followWallClock,
  scheduleExact: (
    state: AlarmState,
    atMillis: number,
    kind: RequestKind,
    alarm: MirroredAlarm,
    local: string,
  ) => putRequest(state, kind, alarm, { local, atMillis }),
  cancel: removeRequest,
  startRinging: ringAgain,
  stopRinging: answer,
  withdrawRing: withdraw,
  finishEarly: (
    state: AlarmState,
    alarmId: string,
    local: string,
    takenMs: number,
    swaps: number,
  ) => finishEarly(state, alarmId, local, { takenMs, swaps }),
  passCheck: passChecks,
  stopSunrise(state: AlarmState) {
    state.sunriseId = null;
  },
  setVolumeLock({ ring }: AlarmState, level: number, on: boolean) {
    if (ring) setLevel(ring, level, on);
  },
  setIdleDeadline,
  volumeKey: countAttempt,
  acknowledge(state: AlarmState, through: number) {
    state.events = state.events.filter(({ sequence }) => sequence > through);
  },
};

type Orders = typeof ORDERS;

/** A name, then its arguments. As data, it can be replayed against Kotlin. */
export type Order = {
  [Name in keyof Orders]: Parameters<Orders[Name]> extends [
    unknown,
    ...infer Rest,
  ]
    ? [Name, ...Rest]
    : never;
}[keyof Orders];

export function carryOut(state: AlarmState, [name, ...values]: Order): void {
  Reflect.apply(ORDERS[name], undefined, [state, ...values]);
}
