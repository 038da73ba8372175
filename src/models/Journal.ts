import * as v from "valibot";

import {
  amountSchema,
  dateTimeSchema,
  idSchema,
  instantSchema,
} from "./fields";

export const MAX_JOURNAL_ENTRIES = 1000;

const MISS_REASONS = ["unanswered", "phoneOff", "stopped", "muted"] as const;

/** What became of one occurrence. The journal lists them oldest first. */
export const journalEntrySchema = v.object({
  /** The occurrence's own id. */
  id: idSchema,
  alarmId: idSchema,
  /** The alarm's `saveId` at the time. Without one it never counts as rung. */
  saveId: v.optional(v.string()),
  purpose: v.picklist(["alarm", "nap", "test"]),
  label: v.string(),
  local: dateTimeSchema,
  dueAt: instantSchema,
  /** When it rang, was finished early, or was found to be missed. */
  seenAt: instantSchema,
  outcome: v.picklist(["ringing", "answered", "early", "timedOut", "missed"]),
  /** Only where the phone can know it. */
  reason: v.optional(v.picklist(MISS_REASONS)),
  upAt: v.optional(instantSchema),
  takenMs: v.optional(amountSchema),
  dozes: v.optional(amountSchema),
  swaps: v.optional(amountSchema),
  /** It was stopped on the native screen, because JavaScript had failed. */
  lastResort: v.optional(v.boolean()),
  /** Each wake-up check, in order. `lapsed`: the phone could not ask in time. */
  checks: v.optional(v.array(v.picklist(["passed", "failed", "lapsed"]))),
  /** The clock was put back past it, so its time is to come again. */
  leftAhead: v.optional(v.boolean()),
  /** Kept only so that it is not rung twice. Mornings does not list it. */
  hidden: v.optional(v.boolean()),
});

export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type MissReason = (typeof MISS_REASONS)[number];
export type CheckResult = NonNullable<JournalEntry["checks"]>[number];

export function isMiss({ outcome }: JournalEntry): boolean {
  return outcome === "missed" || outcome === "timedOut";
}

/** Whether Mornings and a backup list it. */
export function isMorning(entry: JournalEntry): boolean {
  const { hidden, purpose, outcome } = entry;
  return !hidden && purpose !== "test" && outcome !== "ringing";
}
