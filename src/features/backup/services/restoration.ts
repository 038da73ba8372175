import type { Zone } from "#/core/device/Clock";
import { freshlySaved } from "#/core/scheduling/saving";
import { nextRing } from "#/core/scheduling/upcoming";
import type { Saved } from "#/core/storage/storage";
import { cleanText, cutToFit } from "#/core/text/userText";
import { justBefore } from "#/core/time/wallClock";
import { freeName, tidyName } from "#/features/belongings/names";
import {
  type Alarm,
  isListed,
  isOneOff,
  MAX_ALARMS,
  MAX_LABEL_LENGTH,
} from "#/models/Alarm";
import { type JournalEntry, MAX_JOURNAL_ENTRIES } from "#/models/Journal";
import { isSameCode, MAX_CODES } from "#/models/QrCode";
import { type QuestStep, targetIdOf } from "#/models/QuestStep";
import { MAX_OWN_SOUNDS } from "#/models/Sound";
import { MAX_THINGS } from "#/models/Thing";

import type { Backup } from "./backupFile";

export const RESTORED_KEYS = [
  "qrCodes",
  "things",
  "settings",
  "journal",
  "alarms",
] as const;

/** What becomes of a file's records of one kind. */
export interface Tally<Item = unknown> {
  added: Item[];
  alreadyHere: number;
  pastLimit: number;
}

export interface Restoration {
  /** What the phone holds afterwards. */
  saved: Pick<Saved, (typeof RESTORED_KEYS)[number]>;
  tallies: Record<"alarms" | "codes" | "things" | "mornings", Tally>;
  takesSettings: boolean;
  renamed: { from: string; to: string }[];
  /** The names of own sounds that this phone lacks. A backup holds no audio. */
  soundsToAdd: string[];
  /** Steps whose code or thing is neither here nor in the file. */
  orphanedSteps: number;
}

/** Adds what is new to the phone, and changes nothing that it already holds. */
export function restoration(
  backup: Backup,
  here: Saved,
  now: number,
  zone: Zone,
): Restoration {
  const listed = here.alarms.filter(isListed);
  const twins = twinCodeIds(backup, here);
  const tallies = {
    alarms: tally(backup.alarms, here.alarms, MAX_ALARMS - listed.length),
    codes: tally(
      backup.qrCodes.map((code) => ({
        ...code,
        id: twins.get(code.id) ?? code.id,
      })),
      here.qrCodes,
      MAX_CODES - here.qrCodes.length,
    ),
    things: tally(backup.things, here.things, MAX_THINGS - here.things.length),
    mornings: tally(
      [...backup.mornings].reverse(),
      here.journal,
      MAX_JOURNAL_ENTRIES - here.journal.length,
    ),
  };

  const renamed: Restoration["renamed"] = [];
  function withFreeNames<Item extends { name: string }>(
    kept: Item[],
    added: Item[],
  ): Item[] {
    return added.reduce((items, item) => {
      const from = freeName(tidyName(item.name), []) || "?";
      const to = freeName(from, items);
      if (to !== from) renamed.push({ from, to });
      return [...items, { ...item, name: to }];
    }, kept);
  }

  const rewired = (chain: QuestStep[]): QuestStep[] =>
    chain.map((step) =>
      step.type === "qr"
        ? { ...step, qrCodeId: twins.get(step.qrCodeId) ?? step.qrCodeId }
        : step,
    );

  const qrCodes = withFreeNames(here.qrCodes, tallies.codes.added);
  const things = withFreeNames(here.things, tallies.things.added);
  const savedAt = backup.savedAt ? Date.parse(backup.savedAt) : 0;
  const alarms = tallies.alarms.added.map((alarm) =>
    revived({ ...alarm, quests: rewired(alarm.quests) }, savedAt, now, zone),
  );
  const settings = listed.length === 0 &&
    backup.settings && {
      ...here.settings,
      ...backup.settings,
      defaultQuests: rewired(backup.settings.defaultQuests),
    };

  const targetIds = new Set([...qrCodes, ...things].map(({ id }) => id));
  const neededIds = alarms
    .flatMap(({ quests }) => quests)
    .concat(settings ? settings.defaultQuests : [])
    .flatMap((step) => targetIdOf(step) ?? []);

  return {
    saved: {
      qrCodes,
      things,
      settings: settings || here.settings,
      journal: interleaved(here.journal, [...tallies.mornings.added].reverse()),
      alarms: [...here.alarms, ...alarms],
    },
    tallies,
    takesSettings: Boolean(settings),
    renamed,
    soundsToAdd: tally(backup.sounds, here.sounds, MAX_OWN_SOUNDS).added.map(
      ({ name }) => name,
    ),
    orphanedSteps: neededIds.filter((id) => !targetIds.has(id)).length,
  };
}

function tally<Item extends { id: string }>(
  offered: Item[],
  here: { id: string }[],
  room: number,
): Tally<Item> {
  const ids = new Set(here.map(({ id }) => id));
  const fresh = offered.filter(({ id }) => !ids.has(id));
  const added = fresh.slice(0, Math.max(0, room));
  return {
    added,
    alreadyHere: offered.length - fresh.length,
    pastLimit: fresh.length - added.length,
  };
}

/** A printout that was scanned again on this phone has another id here. */
function twinCodeIds(backup: Backup, here: Saved): Map<string, string> {
  return new Map(
    backup.qrCodes.flatMap((code) => {
      const twin =
        here.qrCodes.find(({ id }) => id === code.id) ??
        here.qrCodes.find((other) => isSameCode(other, code));
      return twin ? [[code.id, twin.id]] : [];
    }),
  );
}

/** As if it had just been saved, so it owes no ring to the past. */
function revived(
  held: Backup["alarms"][number],
  savedAt: number,
  now: number,
  zone: Zone,
): Alarm {
  const label = cutToFit(cleanText(held.label), MAX_LABEL_LENGTH);
  const alarm = freshlySaved({ ...held, label });
  if (!isOneOff(alarm) || !alarm.enabled) return alarm;

  const { onceOn } = held;
  const from = onceOn ? justBefore(onceOn, zone) : savedAt;
  const meant = nextRing(alarm, { now: from, zone, pause: null, journal: [] });
  return meant && meant.atMillis > now
    ? { ...alarm, onceOn }
    : { ...alarm, enabled: false };
}

/** Oldest first. Neither list is sorted again, as a wrong clock may have dated it. */
function interleaved(
  here: JournalEntry[],
  added: JournalEntry[],
): JournalEntry[] {
  const waiting = [...added];
  return here
    .flatMap((entry) => {
      const dueAt = Date.parse(entry.dueAt);
      const later = waiting.findIndex(
        (other) => Date.parse(other.dueAt) > dueAt,
      );
      return [...waiting.splice(0, later < 0 ? waiting.length : later), entry];
    })
    .concat(waiting);
}
