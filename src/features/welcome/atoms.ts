import { atom } from "jotai";

import { savedSettingsAtom, storageTroubleAtom } from "#/atoms/saved";
import { saveSettingsAtom } from "#/atoms/toast";

/** Lets the user in even when `onboardingDone` cannot be written. */
const continuedAtom = atom(false);

/** Settings that cannot be read are no sign of a first start. */
export const welcomeShowsAtom = atom(
  (get) =>
    !get(savedSettingsAtom).onboardingDone &&
    !get(storageTroubleAtom).unread.includes("settings") &&
    !get(continuedAtom),
);

export const leaveWelcomeAtom = atom(null, (_get, set) => {
  set(continuedAtom, true);
  return set(saveSettingsAtom, { onboardingDone: true });
});
