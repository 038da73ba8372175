import { HOUR_MS, MINUTE_MS } from "#/core/time/units";
import type { CheckResult } from "#/models/Journal";

import { joinRing } from "./ringing";
import { soundInTurn } from "./ringRecord";
import { type AlarmState, type Check, tell } from "./state";

export const TOO_LATE_MS = HOUR_MS;
const ASKING_MS = 2 * MINUTE_MS;

export function hasLapsed({ seen }: AlarmState, check: Check): boolean {
  return seen.now - check.atMillis >= TOO_LATE_MS;
}

export function runChecks(state: AlarmState): void {
  const { uptime, seen } = state;
  for (const check of state.checks) {
    if (state.ring) return;
    const { occurrence, alarm, round, askedUntil } = check;
    if (hasLapsed(state, check)) {
      close(state, check, "lapsed");
      state.lapsedChecks.push(check);
    } else if (askedUntil !== null && askedUntil <= uptime) {
      close(state, check, "failed");
      const sound = soundInTurn(state, alarm);
      joinRing(state, { occurrence, alarm, sound, round });
    } else if (check.atMillis <= seen.now) {
      check.askedUntil ??= uptime + ASKING_MS;
    }
  }
}

export function passChecks(state: AlarmState): void {
  state.checks
    .filter(({ askedUntil }) => askedUntil !== null)
    .forEach((check) => close(state, check, "passed"));
}

function close(state: AlarmState, check: Check, result: CheckResult): void {
  const { occurrence, round } = check;
  state.checks = state.checks.filter((other) => other !== check);
  tell(state, { type: "checked", occurrence, round, result });
}
