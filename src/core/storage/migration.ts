// Format 1 kept what had rung, and the test alarm's instant, in each alarm.
import * as v from "valibot";

import type { Clock } from "#/core/device/Clock";
import { HOUR_MS, toIso } from "#/core/time/units";
import { instantOf, localAt } from "#/core/time/wallClock";
import { type Alarm, isOneOff } from "#/models/Alarm";
import { dateTimeSchema, instantSchema } from "#/models/fields";
import { type JournalEntry, MAX_JOURNAL_ENTRIES } from "#/models/Journal";

import { isRecord } from "./salvage";

const historySchema = v.object({
  rungOccurrences: v.fallback(v.array(dateTimeSchema), []),
  missedAt: v.fallback(v.optional(instantSchema), undefined),
});

/** A one-off that had rung, and whose ring was not over yet. */
const usedUpSchema = v.object({
  enabled: v.literal(true),
  repeatDays: v.strictTuple([]),
  nextTriggerAt: v.null(),
  nativeRequestIds: v.strictTuple([]),
  rungOccurrences: v.pipe(v.array(v.string()), v.nonEmpty()),
  saveId: v.optional(v.never()),
});

export function migrateAlarm(json: unknown): unknown {
  if (!isRecord(json) || !(json.testAt || json.rungOccurrences)) return json;
  const { testAt, ...alarm } = json;
  if (testAt) Object.assign(alarm, { purpose: "test", nextTriggerAt: testAt });
  return v.is(usedUpSchema, json) ? { ...alarm, spent: true } : alarm;
}

/** Kotlin names a ring that it migrates after its alarm. */
export function migrateSession(json: unknown): unknown {
  return isRecord(json) && !json.mode ? { ...json, id: json.alarmId } : json;
}

interface AlarmsAndJournal {
  alarms: Alarm[];
  journal: JournalEntry[];
}

/** Moves each alarm's history to the journal. Doing it again changes nothing. */
export function migrateHistory(
  stored: AlarmsAndJournal,
  clock: Clock,
): AlarmsAndJournal {
  if (!stored.alarms.some(hasHistory)) return stored;
  const ids = new Set(stored.journal.map(({ id }) => id));
  const moved = stored.alarms
    .flatMap((alarm) => historyOf(alarm, clock))
    .filter(({ id }) => !ids.has(id))
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
  return {
    journal: [...moved, ...stored.journal].slice(-MAX_JOURNAL_ENTRIES),
    alarms: stored.alarms.map(withoutHistory),
  };
}

function hasHistory(alarm: Alarm): boolean {
  return "rungOccurrences" in alarm || "missedAt" in alarm;
}

function withoutHistory(alarm: Alarm): Alarm {
  const fields = Object.entries({ ...alarm, saveId: alarm.saveId ?? "" });
  return Object.fromEntries(
    fields.filter(([name]) => !(name in historySchema.entries)),
  ) as Alarm;
}

function historyOf(alarm: Alarm, clock: Clock): JournalEntry[] {
  const { rungOccurrences, missedAt } = v.parse(historySchema, alarm);
  // A one-off that was switched on again owes nothing to its earlier rings.
  const isRearmed = isOneOff(alarm) && alarm.enabled && !alarm.spent;
  const entry = (local: string, atMillis: number): JournalEntry => ({
    id: `${alarm.id}@${local}`,
    alarmId: alarm.id,
    saveId: isRearmed ? undefined : "",
    purpose: alarm.purpose ?? "alarm",
    label: alarm.label,
    local,
    dueAt: toIso(atMillis),
    seenAt: toIso(atMillis),
    outcome: "answered",
  });
  // How these ended was not kept, so Mornings does not list them.
  const rung = rungOccurrences.map((local) => ({
    ...entry(local, instantOf(local, clock)),
    hidden: true,
    leftAhead: instantOf(local, clock) > clock.now() + 3 * HOUR_MS || undefined,
  }));
  if (!missedAt) return rung;
  const atMillis = Date.parse(missedAt);
  const missed = entry(localAt(atMillis, clock), atMillis);
  return [
    ...rung.filter(({ id }) => id !== missed.id),
    { ...missed, outcome: "missed" },
  ];
}
