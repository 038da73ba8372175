import { atom } from "jotai";

import { t } from "#/core/i18n";
import { GuardedRing } from "#/core/scheduling/guard";
import type { Settings } from "#/models/Settings";

import { changeSettingsAtom } from "./saved";

interface ToastMessage {
  text: string;
  /** Announced at once, as an alert. */
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const toastAtom = atom<ToastMessage | null>(null);

/** Takes what a change rejected with. "No backing out" explains itself. */
export const sayNotSavedAtom = atom(null, (_get, set, error: unknown) => {
  if (error instanceof GuardedRing) return;
  set(toastAtom, { text: t("common.notSavedToast"), isError: true });
});

/** For a change made in one tap. Resolves to false, with a toast, if it is not written. */
export const saveSettingsAtom = atom(
  null,
  async (get, set, fields: Partial<Settings>) => {
    try {
      await get(changeSettingsAtom)((settings) => ({ ...settings, ...fields }));
      return true;
    } catch (error) {
      set(sayNotSavedAtom, error);
      return false;
    }
  },
);
