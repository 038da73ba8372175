import { atom } from "jotai";

import { ringSessionAtom } from "#/atoms/ring";

/**
 * Names the open step of a real chain, for what has to outlast an idle return
 * but not the step. A preview or a trial has none.
 */
export const openStepAtom = atom((get) => {
  const session = get(ringSessionAtom);
  if (session?.state !== "questing") return null;
  return `${session.id}/${session.currentStep}`;
});
