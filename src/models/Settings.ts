import * as v from "valibot";

import { dateSchema, instantSchema } from "./fields";
import { chainSchema } from "./QuestStep";
import { STANDARD_SOUND } from "./Sound";

/** Both ends are included. */
const pauseSchema = v.pipe(
  v.object({ from: dateSchema, through: dateSchema }),
  v.check(({ from, through }) => from <= through),
);

export const settingsSchema = v.object({
  defaultQuests: chainSchema,
  defaultSoundId: v.string(),
  onboardingDone: v.boolean(),
  pause: v.nullish(pauseSchema),
  backedUpAt: v.optional(instantSchema),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Pause = v.InferOutput<typeof pauseSchema>;

export const FIRST_SETTINGS: Settings = {
  defaultQuests: [
    {
      id: "5d0c6f0e-8a47-4b1c-9e35-7c2f1b6a9d40",
      type: "simple",
      holdSeconds: 3,
    },
  ],
  defaultSoundId: STANDARD_SOUND,
  onboardingDone: false,
};
