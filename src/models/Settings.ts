import * as v from "valibot";

import { chainSchema } from "./QuestStep";
import { STANDARD_SOUND } from "./Sound";

export const settingsSchema = v.object({
  defaultQuests: chainSchema,
  defaultSoundId: v.string(),
  onboardingDone: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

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
