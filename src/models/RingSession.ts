import * as v from "valibot";

import { type Alarm, alarmSchema } from "./Alarm";
import { idSchema, instantSchema, integerIn } from "./fields";
import { CHAIN_LENGTH, SWAP_REASONS } from "./QuestStep";

const amountSchema = v.pipe(v.number(), v.minValue(0));

export const ringSessionSchema = v.object({
  id: idSchema,
  alarmId: idSchema,
  startedAt: instantSchema,
  state: v.picklist(["pre", "ringing", "questing", "dismissed", "timedOut"]),
  currentStep: integerIn({ min: 0, max: CHAIN_LENGTH.max }),
  completedAt: v.nullish(instantSchema),
  volumeLowerAttempts: amountSchema,
  /** The alarm as it was when it fired. Its `nextTriggerAt` is this ring's. */
  alarm: v.optional(alarmSchema),
  /** Alarms that fell due during this one, in order. */
  waiting: v.optional(v.array(alarmSchema), []),
  /** Set by an idle return, for the rest of the session. */
  wentIdle: v.optional(v.boolean(), false),
  /** Why the current step is hard math instead. */
  swap: v.optional(v.nullable(v.picklist(SWAP_REASONS)), null),
  // Durations, because the monotonic clock restarts at boot.
  ringMs: v.optional(amountSchema, 0),
  stepMs: v.optional(amountSchema, 0),
});

export type StoredRingSession = v.InferOutput<typeof ringSessionSchema>;
export type RingSession = StoredRingSession & { alarm: Alarm };

export function isSounding({ state }: StoredRingSession): boolean {
  return state === "ringing" || state === "questing";
}
