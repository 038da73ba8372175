import { t } from "../../../core/i18n";
import type { StepOf } from "../../../models/QuestStep";
import type { QuestKind } from "../QuestKind";

export const shakeKind: QuestKind<StepOf<"shake">> = {
  icon: "vibrate",
  name: t("shake.name"),
  pitch: t("shake.pitch"),
  create: (id) => ({ id, type: "shake", shakeCount: 30 }),
  summary: () => t("shake.pitch"),
  tag: () => t("shake.name"),
  Options: () => null,
  Quest: () => null,
  needs: "accelerometer",
};
