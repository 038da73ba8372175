import type { KeyValueStorage } from "#/core/device/KeyValueStorage";
import { type Alarm, alarmSchema } from "#/models/Alarm";
import { type QrCode, qrCodeSchema } from "#/models/QrCode";
import {
  ringSessionSchema,
  type StoredRingSession,
} from "#/models/RingSession";
import {
  FIRST_SETTINGS,
  type Settings,
  settingsSchema,
} from "#/models/Settings";

import { fieldsOf, listOf, oneOrNone } from "./salvage";
import { openSlot, type Slot } from "./slot";

export interface Slots {
  alarms: Slot<Alarm[]>;
  qrCodes: Slot<QrCode[]>;
  settings: Slot<Settings>;
  ringSession: Slot<StoredRingSession | null>;
}

export async function openSlots(storage: KeyValueStorage): Promise<Slots> {
  const [alarms, qrCodes, settings, ringSession] = await Promise.all([
    openSlot(storage, "alarms", listOf(alarmSchema)),
    openSlot(storage, "qrCodes", listOf(qrCodeSchema)),
    openSlot(storage, "settings", fieldsOf(settingsSchema, FIRST_SETTINGS)),
    openSlot(storage, "ringSession", oneOrNone(ringSessionSchema)),
  ]);
  return { alarms, qrCodes, settings, ringSession };
}
