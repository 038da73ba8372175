import { atom } from "jotai";

import { deviceAtom } from "#/atoms/device";
import { lastInputAtAtom, sendRingEventAtom } from "#/atoms/ring";
import { MINUTE_MS } from "#/core/time/units";
import { openStepAtom } from "#/features/quests/runner/openStep";

const EFFORT_PER_STEP_MS = 3 * MINUTE_MS;

/** Outlives the screen, so that an idle return does not refill the allowance. */
const spentAtom = atom({ step: "", ms: 0 });

/** Each report uses up the idle time that it wipes out. */
export const noteEffortAtom = atom(null, (get, set) => {
  const step = get(openStepAtom);
  if (step === null) return;
  const spent = get(spentAtom);
  const idleMs = get(deviceAtom).clock.monotonic() - get(lastInputAtAtom);
  const ms = (spent.step === step ? spent.ms : 0) + idleMs;
  set(spentAtom, { step, ms });
  if (ms <= EFFORT_PER_STEP_MS) get(sendRingEventAtom)({ type: "input" });
});
