import * as v from "valibot";

import { type Alarm, alarmSchema } from "./Alarm";
import { amountSchema, idSchema, instantSchema, integerIn } from "./fields";
import { CHAIN_LENGTH, SWAP_REASONS } from "./QuestStep";

export const ringSessionSchema = v.pipe(
  v.object({
    id: idSchema,
    alarmId: idSchema,
    startedAt: instantSchema,
    state: v.picklist(["pre", "ringing", "questing", "dismissed", "timedOut"]),
    /** `early` is "I'm up", without sound. `check` is "Still up?". */
    mode: v.optional(v.picklist(["ring", "early", "check"]), "ring"),
    currentStep: integerIn({ min: 0, max: CHAIN_LENGTH.max }),
    completedAt: v.nullish(instantSchema),
    volumeLowerAttempts: amountSchema,
    /** The alarm as it was when it fired. Its next trigger is this ring's. */
    alarm: v.optional(alarmSchema),
    /** Its own chain could not be read yet, so this one is the default. */
    borrowsChain: v.optional(v.boolean(), false),
    /** Alarms that fell due during this one, in order. */
    waiting: v.optional(v.array(alarmSchema), []),
    /** Rings whose chains are done, until the phone has stopped them. */
    finished: v.optional(v.array(idSchema), []),
    /** Set by an idle return, for the rest of the session. */
    wentIdle: v.optional(v.boolean(), false),
    /** Why the current step is hard math instead. */
    swap: v.optional(v.nullable(v.picklist(SWAP_REASONS)), null),
    swaps: v.optional(amountSchema, 0),
    /** How often the app has died with the current step open. */
    deaths: v.optional(amountSchema, 0),
    // Durations, because the monotonic clock restarts at boot.
    ringMs: v.optional(amountSchema, 0),
    stepMs: v.optional(amountSchema, 0),
  }),
  v.check(({ alarm, alarmId }) => !alarm || alarm.id === alarmId),
);

export type StoredRingSession = v.InferOutput<typeof ringSessionSchema>;
export type RingSession = StoredRingSession & { alarm: Alarm };

/** There is a chain, or a check, still to finish. */
export function isOpen({ state }: StoredRingSession): boolean {
  return state === "ringing" || state === "questing";
}

export function isSounding(session: StoredRingSession): boolean {
  return session.mode === "ring" && isOpen(session);
}
