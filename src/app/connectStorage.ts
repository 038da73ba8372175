import type { PrimitiveAtom } from "jotai";
import pLimit from "p-limit";

import {
  type Change,
  changeCodesAtom,
  changeSettingsAtom,
  savedCodesAtom,
  savedSettingsAtom,
  storageDamagedAtom,
} from "../atoms/saved";
import type { Slot } from "../core/storage/slot";
import type { Slots } from "../core/storage/slots";
import type { Store } from "./Store";

/** Puts the stored settings and codes in the store, with the way to change them. */
export function connectStorage(store: Store, slots: Slots): void {
  function connect<Value>(
    slot: Slot<Value>,
    shownAtom: PrimitiveAtom<Value>,
  ): Change<Value> {
    const inTurn = pLimit(1);
    store.set(shownAtom, slot.value);
    return (edit) =>
      inTurn(async () => {
        const edited = edit(store.get(shownAtom));
        await slot.write(edited);
        store.set(shownAtom, edited);
      });
  }

  store.set(changeSettingsAtom, connect(slots.settings, savedSettingsAtom));
  store.set(changeCodesAtom, connect(slots.qrCodes, savedCodesAtom));
  store.set(
    storageDamagedAtom,
    Object.values(slots).some(({ damaged }) => damaged),
  );
}
