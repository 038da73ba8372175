import { DAY_MS, toIso } from "#/core/time/units";
import type { JournalEntry } from "#/models/Journal";

/** A ring at this local time in UTC, answered after 108 seconds. */
export function aMorning(
  local: string,
  fields: Partial<JournalEntry> = {},
): JournalEntry {
  const due = Date.parse(`${local}:00Z`);
  const { outcome = "answered", takenMs = 108_000 } = fields;
  return {
    id: `past@${local}`,
    alarmId: "past",
    purpose: "alarm",
    label: "Days",
    local,
    dueAt: toIso(due),
    seenAt: toIso(due),
    outcome,
    ...(outcome !== "missed" && { takenMs, upAt: toIso(due + takenMs) }),
    ...fields,
  };
}

/** One a day, oldest first, up to 10 January 2027. Every ninth was missed. */
export function manyMornings(count: number): JournalEntry[] {
  return Array.from({ length: count }, (_, daysAgo) =>
    aMorning(
      toIso(Date.UTC(2027, 0, 10, 5, 30) - daysAgo * DAY_MS).slice(0, 16),
      daysAgo % 9 === 5
        ? { outcome: "missed", reason: "phoneOff" }
        : { takenMs: 45_000 + ((daysAgo * 67_000) % 150_000) },
    ),
  ).reverse();
}
