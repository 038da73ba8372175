import { t } from "../../../core/i18n";
import type { StepOf } from "../../../models/QuestStep";
import type { QuestKind } from "../QuestKind";

export const objectKind: QuestKind<StepOf<"object">> = {
  icon: "cup-outline",
  name: t("object.name"),
  pitch: t("object.pitch"),
  create: (id) => ({ id, type: "object", objectClass: "cup" }),
  summary: () => t("object.pitch"),
  tag: () => t("object.name"),
  Options: () => null,
  Quest: () => null,
  needs: "camera",
};
