import { atom } from "jotai";

import type { Settings } from "#/models/Settings";

import { changeSettingsAtom } from "./saved";
import { sayNotSavedAtom } from "./toast";

/** For a change made in one tap. A toast says so if it cannot be written. */
export const saveSettingsAtom = atom(
  null,
  (get, set, fields: Partial<Settings>) =>
    get(changeSettingsAtom)((settings) => ({ ...settings, ...fields })).catch(
      () => set(sayNotSavedAtom),
    ),
);
