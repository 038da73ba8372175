import { t } from "#/core/i18n";
import type { StepOf } from "#/models/QuestStep";

import type { QuestKind } from "../QuestKind";
import { HoldOptions } from "./HoldOptions";
import { HoldQuest } from "./HoldQuest";

export const simpleKind: QuestKind<StepOf<"simple">> = {
  icon: "gesture-tap-hold",
  name: () => t("simple.name"),
  pitch: () => t("simple.pitch"),
  create: (id) => ({ id, type: "simple", holdSeconds: 3 }),
  summary: (step) => t("simple.summary", { count: step.holdSeconds }),
  tag: () => t("simple.tag"),
  Options: HoldOptions,
  Quest: HoldQuest,
};
