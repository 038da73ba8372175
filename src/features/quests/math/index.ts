import { t } from "#/core/i18n";
import type { StepOf } from "#/models/QuestStep";

import type { QuestKind } from "../QuestKind";
import { MathOptions } from "./MathOptions";
import { MathQuest } from "./MathQuest";

export const mathKind: QuestKind<StepOf<"math">> = {
  icon: "calculator-variant-outline",
  name: () => t("math.name"),
  pitch: () => t("math.pitch"),
  create: (id) => ({ id, type: "math", difficulty: "medium", problemCount: 3 }),
  summary: (step) =>
    t("math.summary", {
      count: step.problemCount,
      difficulty: t(`math.difficulties.${step.difficulty}`),
    }),
  tag: () => t("math.name"),
  Options: MathOptions,
  Quest: MathQuest,
};
