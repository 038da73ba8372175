import { atom } from "jotai";
import uuid from "react-native-uuid";

import { deviceAtom } from "#/atoms/device";
import { changeCodesAtom, savedCodesAtom } from "#/atoms/saved";
import { sayNotSavedAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { isolated } from "#/core/text/userText";
import { toIso } from "#/core/time/units";
import { usersOfTargetAtom } from "#/features/belongings/users";
import { type CodeContent, MAX_CODES, type QrCode } from "#/models/QrCode";

const PAYLOAD_BYTES = 16;

/** Whether another code fits. A toast says so when it does not. */
export const checkCodeRoomAtom = atom(null, (get, set) => {
  const fits = get(savedCodesAtom).length < MAX_CODES;
  if (!fits) {
    const text = t("codes.tooMany", { count: MAX_CODES });
    set(toastAtom, { text, isError: true });
  }
  return fits;
});

/** Resolves to the new code. Rejects, with nothing kept, if the write fails. */
export const registerCodeAtom = atom(
  null,
  async (get, _set, name: string, content: CodeContent) => {
    const createdAt = toIso(get(deviceAtom).clock.now());
    const code: QrCode = { id: uuid.v4(), name, ...content, createdAt };
    await get(changeCodesAtom)((codes) => [...codes, code]);
    return code;
  },
);

/** The same, for a random code of Roust's own. */
export const createCodeAtom = atom(null, async (get, set, name: string) => {
  const bytes = await get(deviceAtom).randomness.secureBytes(PAYLOAD_BYTES);
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0"));
  return set(registerCodeAtom, name, { payload: `wq:${hex.join("")}` });
});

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
    if (get(usersOfTargetAtom)(id).length > 0) {
      set(toastAtom, { text: t("codes.inUse"), isError: true });
      return false;
    }
    try {
      await get(changeCodesAtom)((codes) =>
        codes.filter((code) => code.id !== id),
      );
      const text = t("belongings.deleted", { name: isolated(name) });
      set(toastAtom, { text });
      return true;
    } catch (error) {
      set(sayNotSavedAtom, error);
      return false;
    }
  },
);
