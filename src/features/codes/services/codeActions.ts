import { atom } from "jotai";
import uuid from "react-native-uuid";

import { deviceAtom } from "#/atoms/device";
import { changeCodesAtom, savedCodesAtom } from "#/atoms/saved";
import { toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { toIso } from "#/core/time/units";
import { deleteIfUnused } from "#/features/belongings/users";
import { toHex } from "#/models/fields";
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
  return set(registerCodeAtom, name, { payload: `wq:${toHex(bytes)}` });
});

/** The payload stays, so the printout still works. Rejects if the write fails. */
export const renameCodeAtom = atom(
  null,
  (get, _set, id: string, name: string) =>
    get(changeCodesAtom)((codes) =>
      codes.map((code) => (code.id === id ? { ...code, name } : code)),
    ),
);

export const deleteCodeAtom = deleteIfUnused(changeCodesAtom, "codes.inUse");
