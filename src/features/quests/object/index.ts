import { t } from "#/core/i18n";
import type { StepOf } from "#/models/QuestStep";

import type { QuestKind } from "../QuestKind";
import { FindOptions } from "./FindOptions";
import { FindQuest } from "./FindQuest";
import { findText, nameOf, targetOf } from "./targets";

export const objectKind: QuestKind<StepOf<"object">> = {
  icon: "cube-scan",
  name: () => t("object.name"),
  pitch: () => t("object.pitch"),
  create: (id) => ({ id, type: "object", objectClass: "cup" }),
  summary(step, _codes, things) {
    const target = targetOf(step, things);
    return target ? findText(target) : t("object.noObject");
  },
  tag(step, _codes, things) {
    const target = targetOf(step, things);
    return target ? nameOf(target) : t("object.name");
  },
  Options: FindOptions,
  Quest: FindQuest,
  missingTarget: (step, _codes, things) =>
    targetOf(step, things) ? undefined : t("object.missing"),
  needs: "camera",
};
