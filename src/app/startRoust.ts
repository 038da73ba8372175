import { createStore } from "jotai";

import { readClockAtom } from "#/atoms/clock";
import { deviceAtom, type Store } from "#/atoms/device";
import { readGrantsAtom } from "#/atoms/permissions";
import type { Device } from "#/core/device/Device";
import { tolerant } from "#/core/device/tolerant";
import { createStorage } from "#/core/storage/storage";
import { followAssistant } from "#/features/voice/followAssistant";

import { connectAlarms } from "./connectAlarms";
import { followLanguage } from "./followLanguage";
import { followPhone } from "./followPhone";

/** Starts everything that runs outside React, with or without a screen. */
export async function startRoust(phone: Device): Promise<Store> {
  const device = tolerant(phone);
  followLanguage(device);
  const storage = createStorage(device);
  // No first screen needs the journal, which can be long.
  await storage.readWhatItCan({ except: "journal" });

  const store = createStore();
  store.set(deviceAtom, device);
  store.set(readClockAtom);
  store.set(readGrantsAtom);
  followPhone(store, device, connectAlarms(store, device, storage));
  followAssistant(store, device);
  return store;
}
