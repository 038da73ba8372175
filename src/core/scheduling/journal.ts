import type {
  OccurrenceEvent,
  SchedulerEvent,
} from "#/core/device/AlarmScheduler";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "#/core/time/units";
import type { Alarm } from "#/models/Alarm";
import { type JournalEntry, MAX_JOURNAL_ENTRIES } from "#/models/Journal";

import type { Due } from "./calendar";

/** The same local time this close is the same morning, a few zones away. */
const SAME_MORNING_MS = 3 * HOUR_MS;
const CLOCK_SLACK_MS = 10 * MINUTE_MS;
/** No change of zone brings back a ring from longer ago. */
const RECENT_MS = 2 * DAY_MS;

type Saved = Pick<Alarm, "id" | "saveId">;

/** The phone tells events again until they are stored, which changes nothing. */
export function applyEvents(
  journal: JournalEntry[],
  events: SchedulerEvent[],
  alarms: Alarm[],
): JournalEntry[] {
  if (events.length === 0) return journal;
  const entries = new Map(journal.map((entry) => [entry.id, entry]));
  for (const event of events) {
    if (event.type === "clockSet") {
      entries.forEach((entry, id) =>
        entries.set(id, seenFrom(event.at, entry)),
      );
    } else if (event.type === "undone") {
      entries.delete(event.occurrence.id);
    } else {
      const entry = entries.get(event.occurrence.id) ?? opened(event, alarms);
      entries.set(entry.id, { ...entry, ...outcomeOf(event, entry) });
    }
  }
  return [...entries.values()].slice(-MAX_JOURNAL_ENTRIES);
}

function seenFrom(now: number, entry: JournalEntry): JournalEntry {
  const isAhead =
    Date.parse(entry.seenAt) > now + (entry.leftAhead ? 0 : CLOCK_SLACK_MS);
  return { ...entry, leftAhead: isAhead || undefined };
}

function opened(
  { type, occurrence, at }: OccurrenceEvent & { at: number },
  alarms: Alarm[],
): JournalEntry {
  const { atMillis, ...names } = occurrence;
  // A save that never reached the phone may have been waiting for this very ring.
  const waiting = alarms.find(
    ({ id, nextLocal }) => id === names.alarmId && nextLocal === names.local,
  );
  return {
    ...names,
    saveId: waiting?.saveId ?? names.saveId,
    dueAt: toIso(atMillis),
    seenAt: toIso(at),
    outcome: type === "checked" ? "answered" : "ringing",
  };
}

function outcomeOf(
  event: OccurrenceEvent & { at: number },
  { checks = [], takenMs = 0, dozes = 0, swaps = 0 }: JournalEntry,
): Partial<JournalEntry> {
  switch (event.type) {
    case "missed":
    case "timedOut":
      return { outcome: event.type, reason: event.reason };
    case "answered":
    case "early":
      // A ring that came back after a check is told by its worst round.
      return {
        outcome: event.type,
        upAt: toIso(event.at),
        takenMs: Math.max(takenMs, event.takenMs),
        dozes: Math.max(dozes, event.dozes),
        swaps: Math.max(swaps, event.swaps),
        lastResort: event.lastResort || undefined,
      };
    case "checked":
      return { checks: [...checks.slice(0, event.round - 1), event.result] };
    default:
      return {};
  }
}

const indexes = new WeakMap<JournalEntry[], Map<string, JournalEntry[]>>();

function entriesOf(journal: JournalEntry[], alarmId: string): JournalEntry[] {
  let index = indexes.get(journal);
  if (!index) {
    index = new Map();
    for (const entry of journal) {
      const entries = index.get(entry.alarmId) ?? [];
      entries.push(entry);
      index.set(entry.alarmId, entries);
    }
    indexes.set(journal, index);
  }
  return index.get(alarmId) ?? [];
}

function isSinceSave(entry: JournalEntry, { saveId }: Saved): boolean {
  return saveId !== undefined && entry.saveId === saveId;
}

/** What last became of this alarm since it was saved. */
export function lastEntry(
  journal: JournalEntry[],
  alarm: Saved,
): JournalEntry | undefined {
  return entriesOf(journal, alarm.id)
    .filter((entry) => isSinceSave(entry, alarm))
    .at(-1);
}

/** Only an "I'm up", which is seen before it is due, outlasts a save. */
export function hasRung(
  journal: JournalEntry[],
  alarm: Saved,
  { local, atMillis }: Due,
): boolean {
  return entriesOf(journal, alarm.id).some(
    (entry) =>
      entry.local === local &&
      entry.outcome !== "missed" &&
      entry.saveId !== undefined &&
      !entry.leftAhead &&
      (isSinceSave(entry, alarm) || entry.seenAt < entry.dueAt) &&
      Math.abs(Date.parse(entry.dueAt) - atMillis) <= SAME_MORNING_MS,
  );
}

/** Empties Mornings. What could still ring twice stays, out of sight. */
export function cleared(journal: JournalEntry[], now: number): JournalEntry[] {
  return journal
    .filter(({ dueAt }) => Date.parse(dueAt) > now - RECENT_MS)
    .map((entry) => ({ ...entry, label: "", hidden: true }));
}
