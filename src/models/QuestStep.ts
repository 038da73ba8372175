import * as v from "valibot";

import { idSchema, integerIn, type Range } from "./fields";

export const CHAIN_LENGTH: Range = { min: 1, max: 4 };
export const HOLD_SECONDS: Range = { min: 2, max: 10 };
export const PROBLEM_COUNT: Range = { min: 1, max: 10 };
export const SHAKE_COUNT: Range = { min: 10, max: 200 };
export const DIFFICULTIES = ["easy", "medium", "hard", "brutal"] as const;
export const OWN_THING = "own";

export const questStepSchema = v.variant("type", [
  v.object({
    id: idSchema,
    type: v.literal("simple"),
    holdSeconds: integerIn(HOLD_SECONDS),
  }),
  v.object({
    id: idSchema,
    type: v.literal("math"),
    difficulty: v.picklist(DIFFICULTIES),
    problemCount: integerIn(PROBLEM_COUNT),
  }),
  v.object({
    id: idSchema,
    type: v.literal("shake"),
    shakeCount: integerIn(SHAKE_COUNT),
  }),
  v.object({ id: idSchema, type: v.literal("qr"), qrCodeId: idSchema }),
  v.object({
    id: idSchema,
    type: v.literal("object"),
    /** A key of the catalogue, or `OWN_THING` with a `thingId`. */
    objectClass: idSchema,
    thingId: v.optional(idSchema),
  }),
]);

export const chainSchema = v.pipe(
  v.array(questStepSchema),
  v.minLength(CHAIN_LENGTH.min),
  v.maxLength(CHAIN_LENGTH.max),
);

export type QuestStep = v.InferOutput<typeof questStepSchema>;
export type QuestType = QuestStep["type"];
export type StepOf<Type extends QuestType> = Extract<QuestStep, { type: Type }>;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** The id of the code or the taught thing that a step needs. */
export function targetIdOf(step: QuestStep): string | undefined {
  if (step.type === "qr") return step.qrCodeId;
  if (step.type === "object" && step.objectClass === OWN_THING)
    return step.thingId;
}

/** What takes the place of a step that cannot be read or run. */
export function hardMath(id: string): StepOf<"math"> {
  return { id, type: "math", difficulty: "hard", problemCount: 5 };
}

/** Why a step was replaced by hard math. */
export const SWAP_REASONS = [
  "cameraDenied",
  "cameraFailed",
  "cameraStalled",
  "modelFailed",
  "noAccelerometer",
  "targetGone",
  "questFailed",
  "gaveUp",
] as const;

export type SwapReason = (typeof SWAP_REASONS)[number];
