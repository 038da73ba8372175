import { atom } from "jotai";

import { deviceAtom } from "#/atoms/device";
import { lastInputAtAtom, openStepAtom, sendRingEventAtom } from "#/atoms/ring";
import { MINUTE_MS } from "#/core/time/units";

const EFFORT_PER_STEP_MS = 3 * MINUTE_MS;

/** Outlives the screen, so that an idle return does not refill the allowance. */
const spentAtom = atom({ step: "", ms: 0 });

/** Effort restarts the idle timer, and the idle time so far comes off the allowance. */
export const noteEffortAtom = atom(null, (get, set) => {
  const step = get(openStepAtom);
  if (step === null) return;
  const spent = get(spentAtom);
  const idleMs = get(deviceAtom).clock.monotonic() - get(lastInputAtAtom);
  const ms = (spent.step === step ? spent.ms : 0) + idleMs;
  set(spentAtom, { step, ms });
  if (ms <= EFFORT_PER_STEP_MS) get(sendRingEventAtom)({ type: "input" });
});
