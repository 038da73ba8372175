import { atom } from "jotai";

import { savedSettingsAtom } from "#/atoms/saved";
import { saveSettingsAtom } from "#/atoms/toast";

/** Lets the user in even when `onboardingDone` cannot be written. */
const continuedAtom = atom(false);

export const welcomeShowsAtom = atom(
  (get) => !get(savedSettingsAtom).onboardingDone && !get(continuedAtom),
);

export const leaveWelcomeAtom = atom(null, (_get, set) => {
  set(continuedAtom, true);
  return set(saveSettingsAtom, { onboardingDone: true });
});
