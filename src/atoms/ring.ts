import { atom } from "jotai";

import type { RingSession } from "#/models/RingSession";

export const ringSessionAtom = atom<RingSession | null>(null);

/** The sunrise, a ringing alarm or "Good morning" has taken over the screen. */
export const ringFlowShowsAtom = atom((get) => {
  const session = get(ringSessionAtom);
  return session !== null && session.state !== "timedOut";
});
