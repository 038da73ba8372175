import { DAY_MS, HOUR_MS } from "#/core/time/units";

import type { AlarmState, ClockDoubt } from "./state";

const MOST_DOUBTS = 16;

export function doubtsCorrected(
  state: AlarmState,
  expected: number,
): ClockDoubt[] {
  const first = takenBack(state, expected);
  if (first < 0) return [];
  return state.doubts
    .slice(first)
    .filter(({ errorMs }) => errorMs !== 0)
    .reverse();
}

export function doubtSetting(state: AlarmState, expected: number): void {
  const settled = takenBack(state, expected);
  if (settled < 0) return addDoubt(state, expected, false);
  for (const doubt of state.doubts.slice(settled)) {
    Object.assign(doubt, { errorMs: 0, wentForward: true });
  }
}

function takenBack({ doubts, seen }: AlarmState, expected: number): number {
  return doubts.findIndex((doubt, index) => {
    const errorMs = doubts
      .slice(index)
      .reduce((sum, each) => sum + each.errorMs, 0);
    const leftMs = errorMs + seen.now - expected;
    const isNear = Math.abs(leftMs) <= Math.min(HOUR_MS, Math.abs(errorMs) / 2);
    return (
      doubt.errorMs !== 0 &&
      (isNear || (doubt.isBoot && errorMs < 0 && leftMs >= 0))
    );
  });
}

export function addDoubt(
  state: AlarmState,
  before: number,
  isBoot: boolean,
): void {
  const wentForward = state.seen.now >= before;
  const added = {
    before,
    wentForward,
    errorMs: isBoot && wentForward ? 0 : state.seen.now - before,
    isBoot,
    sequence: state.lastSequence,
    untilUptime: state.uptime + DAY_MS,
  };
  state.doubts = [...state.doubts, added].slice(-MOST_DOUBTS);
}
