import { atom } from "jotai";
import uuid from "react-native-uuid";

import { deviceAtom } from "#/atoms/device";
import { changeCodesAtom, savedCodesAtom } from "#/atoms/saved";
import { toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { toIso } from "#/core/time/units";
import { MAX_CODES, type QrCode } from "#/models/QrCode";

const PAYLOAD_BYTES = 16;

/** Whether another code fits. A toast says so when it does not. */
export const claimCodeRoomAtom = atom(null, (get, set) => {
  const fits = get(savedCodesAtom).length < MAX_CODES;
  if (!fits) set(toastAtom, { text: t("qr.tooMany", { limit: MAX_CODES }) });
  return fits;
});

/** Resolves to the new code's id. Rejects, with nothing kept, if the write fails. */
export const createCodeAtom = atom(null, async (get, _set, name: string) => {
  const { clock, randomness } = get(deviceAtom);
  const bytes = await randomness.secureBytes(PAYLOAD_BYTES);
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0"));
  const code: QrCode = {
    id: uuid.v4(),
    name,
    payload: `wq:${hex.join("")}`,
    createdAt: toIso(clock.now()),
  };
  await get(changeCodesAtom)((codes) => [...codes, code]);
  return code.id;
});
