import { atom } from "jotai";

import { changeCodesAtom } from "#/atoms/saved";
import { sayNotSavedAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import type { QrCode } from "#/models/QrCode";

import { usersOfCodeAtom } from "./codeUsers";

/** The payload stays, so the printout still works. Rejects if the write fails. */
export const renameCodeAtom = atom(
  null,
  (get, _set, id: string, name: string) =>
    get(changeCodesAtom)((codes) =>
      codes.map((code) => (code.id === id ? { ...code, name } : code)),
    ),
);

/** Resolves to whether the code is gone. A toast says so either way. */
export const deleteCodeAtom = atom(
  null,
  async (get, set, { id, name }: QrCode) => {
    if (get(usersOfCodeAtom)(id).length > 0) {
      set(toastAtom, { text: t("codes.inUse.title") });
      return false;
    }
    try {
      await get(changeCodesAtom)((codes) =>
        codes.filter((code) => code.id !== id),
      );
      set(toastAtom, { text: t("codes.deleted", { name }) });
      return true;
    } catch (error) {
      set(sayNotSavedAtom, error);
      return false;
    }
  },
);
