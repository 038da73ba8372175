import type { PrimitiveAtom } from "jotai";
import pLimit from "p-limit";

import {
  type Change,
  changeCodesAtom,
  changeSettingsAtom,
  savedCodesAtom,
  savedSettingsAtom,
  storageDamagedAtom,
} from "#/atoms/saved";
import { type Slot, untilNextTry } from "#/core/storage/slot";
import type { Slots } from "#/core/storage/slots";

import type { Store } from "./Store";

/**
 * Puts the stored settings and codes in the store, with the way to change them.
 * Returns the way to read again, or repair, whichever of them needs it.
 */
export function connectStorage(store: Store, slots: Slots): () => void {
  const repairs: (() => void)[] = [];

  function connect<Value>(
    slot: Slot<Value>,
    shownAtom: PrimitiveAtom<Value>,
  ): Change<Value> {
    const inTurn = pLimit(1);
    const change: Change<Value> = (edit) =>
      inTurn(async () => {
        await slot.write(edit(await slot.read()));
        store.set(shownAtom, slot.value);
      });
    repairs.push(() => {
      if (slot.damaged) change((value) => value).catch(untilNextTry);
    });
    store.set(shownAtom, slot.value);
    return change;
  }

  store.set(changeSettingsAtom, connect(slots.settings, savedSettingsAtom));
  store.set(changeCodesAtom, connect(slots.qrCodes, savedCodesAtom));
  store.set(
    storageDamagedAtom,
    Object.values(slots).some(({ damaged }) => damaged),
  );
  return () => repairs.forEach((repair) => repair());
}
