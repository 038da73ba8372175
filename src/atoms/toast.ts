import { atom } from "jotai";

import { t } from "#/core/i18n";

interface ToastMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export const toastAtom = atom<ToastMessage | null>(null);

export const sayNotSavedAtom = atom(null, (_get, set) =>
  set(toastAtom, { text: t("common.notSavedToast") }),
);
