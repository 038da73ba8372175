import { atom } from "jotai";

import { deviceAtom } from "#/atoms/device";
import { changeJournalAtom, journalAtom } from "#/atoms/saved";
import { sayNotSavedAtom } from "#/atoms/toast";
import { cleared } from "#/core/scheduling/journal";
import { isMiss, isMorning, type JournalEntry } from "#/models/Journal";

/** Newest first. The journal's own order is that in which they became known. */
export const morningsAtom = atom((get) =>
  get(journalAtom)
    .filter(isMorning)
    .reverse()
    .sort((a, b) => Number(a.local < b.local) - Number(a.local > b.local)),
);

export const clearMorningsAtom = atom(null, (get, set) =>
  get(changeJournalAtom)((journal) =>
    cleared(journal, get(deviceAtom).clock.now()),
  ).catch((error: unknown) => set(sayNotSavedAtom, error)),
);

/** A miss has none, even if it was answered before its wake-up check. */
export function timeTaken(morning: JournalEntry): number | undefined {
  return isMiss(morning) ? undefined : morning.takenMs;
}

/** The median, so that one bad morning does not change what is usual. */
export function usualTime(mornings: JournalEntry[]): number | undefined {
  const times = mornings
    .flatMap((morning) => timeTaken(morning) ?? [])
    .sort((a, b) => a - b);
  const middle = (times.length - 1) / 2;
  const [low, high] = [times[Math.floor(middle)], times[Math.ceil(middle)]];
  return low === undefined || high === undefined ? undefined : (low + high) / 2;
}
