import { t } from "#/core/i18n";
import type { StepOf } from "#/models/QuestStep";

import type { QuestKind } from "../QuestKind";
import { ShakeOptions } from "./ShakeOptions";
import { ShakeQuest } from "./ShakeQuest";

export const shakeKind: QuestKind<StepOf<"shake">> = {
  icon: "vibrate",
  name: () => t("shake.name"),
  pitch: () => t("shake.pitch"),
  create: (id) => ({ id, type: "shake", shakeCount: 30 }),
  summary: (step) => t("shake.summary", { count: step.shakeCount }),
  tag: () => t("shake.name"),
  Options: ShakeOptions,
  Quest: ShakeQuest,
  needs: "accelerometer",
};
