import * as v from "valibot";

import { isRecord, type Shape } from "#/core/storage/salvage";
import { SHAPES } from "#/core/storage/shapes";
import type { Saved } from "#/core/storage/storage";
import { toIso } from "#/core/time/units";
import {
  alarmSchema,
  definitionSchema,
  isListed,
  MAX_DATES,
} from "#/models/Alarm";
import { instantSchema } from "#/models/fields";
import { isMorning, journalEntrySchema } from "#/models/Journal";
import { qrCodeSchema } from "#/models/QrCode";
import { settingsSchema } from "#/models/Settings";
import { ownSoundSchema } from "#/models/Sound";
import { thingSchema } from "#/models/Thing";

const APP = "roust";
/** A new optional field needs no new version. A change of meaning does. */
const VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 10;
/** In characters of JSON. An alarm with all the dates that it may have is shorter. */
const MAX_RECORD_LENGTH = 32_000;
/** Ten times what a phone can hold. Far more would take minutes to check. */
const MAX_LIST_LENGTH = 10_000;
/** A file that does not parse, but starts as a backup does or has its mark. */
const ONCE_A_BACKUP = /^\{|"app":\s*"roust"/;

/** What a file holds of each record. Parsing with these drops every other field. */
const HELD = {
  settings: v.omit(settingsSchema, ["onboardingDone", "backedUpAt"]),
  alarms: v.object({
    ...definitionSchema.entries,
    onceOn: alarmSchema.entries.onceOn,
  }),
  qrCodes: qrCodeSchema,
  things: thingSchema,
  sounds: ownSoundSchema,
  // With no `saveId`, a morning never keeps an alarm from ringing.
  mornings: v.omit(journalEntrySchema, ["saveId", "leftAhead", "hidden"]),
};

type Held = { [Key in keyof typeof HELD]: v.InferOutput<(typeof HELD)[Key]> };
type ListKey = Exclude<keyof Held, "settings">;

export type Backup = { [Key in ListKey]: Held[Key][] } & {
  savedAt?: string;
  settings?: Held["settings"];
  /** Records that could not be read. */
  lost: number;
  /** The labels and names of those that have one. */
  lostNames: string[];
  /** Records of which a field went back to a safe value. */
  mended: number;
};

export type FormatFault =
  "empty" | "damaged" | "notBackup" | "newer" | "tooMany";

const headerSchema = v.looseObject({
  version: v.pipe(v.number(), v.minValue(1)),
  savedAt: v.fallback(v.optional(instantSchema), undefined),
});

function held<Key extends ListKey>(key: Key, records: unknown[]): Held[Key][] {
  return records.map((record) => v.parse(HELD[key], record) as Held[Key]);
}

export function writeBackup(saved: Saved, now: number): string {
  const file = {
    app: APP,
    version: VERSION,
    savedAt: toIso(now),
    settings: v.parse(HELD.settings, saved.settings),
    alarms: held("alarms", saved.alarms.filter(isListed)),
    qrCodes: held("qrCodes", saved.qrCodes),
    things: held("things", saved.things),
    sounds: held("sounds", saved.sounds),
    mornings: held("mornings", saved.journal.filter(isMorning)),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function readBackup(fileText: string): Backup | FormatFault {
  // This takes off a byte-order mark too.
  const text = fileText.trim();
  if (text === "") return "empty";

  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) return ONCE_A_BACKUP.test(text) ? "damaged" : "notBackup";
  if (!isRecord(json.output) || json.output.app !== APP) return "notBackup";

  const { success, output: file } = v.safeParse(headerSchema, json.output);
  if (!success) return "damaged";
  if (file.version > VERSION) return "newer";
  const hasTooMany = Object.values(file).some(
    (list) => Array.isArray(list) && list.length > MAX_LIST_LENGTH,
  );
  return hasTooMany ? "tooMany" : salvage(file);
}

/** As in storage, a bad field costs only that field, and a bad record only itself. */
function salvage(file: v.InferOutput<typeof headerSchema>): Backup {
  const harm = { lost: 0, lostNames: [] as string[], mended: 0 };

  function read<Value>(shape: Shape<Value>, json: unknown): Value {
    const { value, damage } = shape.salvage(json);
    if (damage) {
      harm.lost += damage.lost ?? 1;
      harm.mended += damage.mended;
    }
    return value;
  }

  function readList<Key extends ListKey, Item>(
    key: Key,
    shape: Shape<Item[]>,
    belongs: (item: Item) => boolean = () => true,
  ): Held[Key][] {
    const json = file[key] ?? [];
    const readable = held(key, read(shape, json).filter(belongs));
    const kept = readable.filter(fits);
    harm.lost += readable.length - kept.length;
    // A morning's label would pass for the name of an alarm.
    if (Array.isArray(json) && key !== "mornings") {
      harm.lostNames = harm.lostNames.concat(namesLeftOut(json, kept));
    }
    return kept;
  }

  function readSettings(json: unknown): Backup["settings"] {
    if (json === undefined || json === null) return;
    const settings =
      isRecord(json) &&
      v.parse(
        HELD.settings,
        read(SHAPES.settings, { ...json, onboardingDone: true }),
      );
    if (settings && fits(settings)) return settings;
    harm.lost += 1;
  }

  return {
    savedAt: file.savedAt,
    settings: readSettings(file.settings),
    alarms: readList("alarms", SHAPES.alarms, isListed),
    qrCodes: readList("qrCodes", SHAPES.qrCodes),
    things: readList("things", SHAPES.things),
    sounds: readList("sounds", SHAPES.sounds),
    mornings: readList("mornings", SHAPES.journal, isMorning),
    ...harm,
  };
}

function namesLeftOut(offered: unknown[], kept: { id: string }[]): string[] {
  const ids = new Set<unknown>(kept.map(({ id }) => id));
  return offered
    .filter(isRecord)
    .filter(({ id }) => !ids.has(id))
    .flatMap(
      ({ label, name = label }) => (typeof name === "string" && name) || [],
    );
}

/** Roust makes no larger record, and storing one would slow every alarm. */
function fits(record: object): boolean {
  const { dates = [] } = record as Partial<Held["alarms"]>;
  return (
    dates.length <= MAX_DATES &&
    JSON.stringify(record).length <= MAX_RECORD_LENGTH
  );
}
