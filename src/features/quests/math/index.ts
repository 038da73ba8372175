import { t } from "../../../core/i18n";
import type { StepOf } from "../../../models/QuestStep";
import type { QuestKind } from "../QuestKind";

export const mathKind: QuestKind<StepOf<"math">> = {
  icon: "calculator-variant-outline",
  name: t("math.name"),
  pitch: t("math.pitch"),
  create: (id) => ({ id, type: "math", difficulty: "medium", problemCount: 3 }),
  summary: () => t("math.pitch"),
  tag: () => t("math.name"),
  Options: () => null,
  Quest: () => null,
};
