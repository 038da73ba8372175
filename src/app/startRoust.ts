import { createStore } from "jotai";

import { readClockAtom } from "#/atoms/clock";
import { deviceAtom } from "#/atoms/device";
import { readGrantsAtom } from "#/atoms/permissions";
import type { Device } from "#/core/device/Device";
import { openSlots } from "#/core/storage/slots";

import { connectAlarms } from "./connectAlarms";
import { connectStorage } from "./connectStorage";
import { followPhone } from "./followPhone";
import type { Store } from "./Store";

/** Starts everything that runs outside React, with or without a screen. */
export async function startRoust(device: Device): Promise<Store> {
  const slots = await openSlots(device.storage);
  const store = createStore();
  store.set(deviceAtom, device);
  store.set(readClockAtom);
  store.set(readGrantsAtom);
  const repairStorage = connectStorage(store, slots);
  const refreshAlarms = connectAlarms(store, device, slots);

  function refresh(): void {
    repairStorage();
    refreshAlarms();
  }
  refresh();
  followPhone(store, device, refresh);
  return store;
}
