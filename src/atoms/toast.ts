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

/** For a change made in one tap. A toast says so if it cannot be written. */
export const saveSettingsAtom = atom(
  null,
  (get, set, fields: Partial<Settings>) =>
    get(changeSettingsAtom)((settings) => ({ ...settings, ...fields })).catch(
      (error: unknown) => set(sayNotSavedAtom, error),
    ),
);
