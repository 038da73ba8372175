import * as v from "valibot";

import { toIso } from "#/core/time/units";
import { amountSchema } from "#/models/fields";
import { journalEntrySchema } from "#/models/Journal";
import { qrCodeSchema } from "#/models/QrCode";
import { ringSessionSchema } from "#/models/RingSession";
import {
  FIRST_SETTINGS,
  type Settings,
  settingsSchema,
} from "#/models/Settings";
import { ownSoundSchema } from "#/models/Sound";
import { thingSchema } from "#/models/Thing";

import { mendChain, readAlarm } from "./alarmShape";
import { migrateAlarm, migrateSession } from "./migration";
import {
  ALL_LOST,
  isRecord,
  listOf,
  readRecord,
  type Shape,
  wholeOr,
} from "./salvage";

/** A code, a thing or a sound whose name is unreadable is kept under this one. */
const UNNAMED = { name: "?", createdAt: toIso(0) };

const settings: Shape<Settings> = {
  empty: FIRST_SETTINGS,
  salvage(json) {
    const chain = isRecord(json) ? json.defaultQuests : undefined;
    const read = readRecord(settingsSchema, json, {
      ...FIRST_SETTINGS,
      ...(Array.isArray(chain) &&
        chain.length > 0 && { defaultQuests: mendChain(chain) }),
    });
    if (!read) return { value: FIRST_SETTINGS, damage: ALL_LOST };
    const isMended = read.replaced.length > 0;
    return {
      value: read.value,
      damage: isMended ? { lost: 0, mended: 1 } : null,
    };
  },
};

/** In the order of writing: an alarm is never stored ahead of what it refers to. */
export const SAVED_KEYS = [
  "qrCodes",
  "things",
  "sounds",
  "settings",
  "journal",
  "alarms",
] as const;

const damageNoticeSchema = v.object({
  key: v.picklist(SAVED_KEYS),
  lost: v.nullable(amountSchema),
  mended: amountSchema,
  /** Alarms that were brought back from the phone's own copy. */
  recovered: amountSchema,
});

export type DamageNotice = v.InferOutput<typeof damageNoticeSchema>;

/** Every storage key, with the way to read its value. */
export const SHAPES = {
  qrCodes: listOf((json) => readRecord(qrCodeSchema, json, UNNAMED)),
  things: listOf((json) => readRecord(thingSchema, json, UNNAMED)),
  sounds: listOf((json) =>
    readRecord(ownSoundSchema, json, { ...UNNAMED, durationMs: 0 }),
  ),
  settings,
  journal: listOf((json) =>
    readRecord(journalEntrySchema, json, { label: "" }),
  ),
  alarms: listOf((json) => readAlarm(migrateAlarm(json))),
  ringSession: wholeOr(
    v.pipe(
      v.unknown(),
      v.transform(migrateSession),
      v.nullable(ringSessionSchema),
    ),
    null,
  ),
  /** Ids of alarms that were deleted or switched off, until the phone knows. */
  cancelling: wholeOr(v.array(v.string()), []),
  /** What damage has cost, until the user closes the notice. */
  damage: wholeOr(v.array(damageNoticeSchema), []),
};

export type StorageKey = keyof typeof SHAPES;
export type Stored = { [Key in StorageKey]: (typeof SHAPES)[Key]["empty"] };
