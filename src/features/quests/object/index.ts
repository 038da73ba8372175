import { t } from "#/core/i18n";
import { objectClassOf } from "#/models/ObjectClass";
import type { StepOf } from "#/models/QuestStep";

import type { QuestKind } from "../QuestKind";
import { FindOptions } from "./FindOptions";
import { FindQuest } from "./FindQuest";
import { findText } from "./objectLook";

export const objectKind: QuestKind<StepOf<"object">> = {
  icon: "cube-scan",
  name: () => t("object.name"),
  pitch: () => t("object.pitch"),
  create: (id) => ({ id, type: "object", objectClass: "cup" }),
  summary({ objectClass }) {
    const target = objectClassOf(objectClass);
    return target ? findText(target) : t("object.noObject");
  },
  tag: ({ objectClass }) =>
    objectClassOf(objectClass)?.name ?? t("object.name"),
  Options: FindOptions,
  Quest: FindQuest,
  missingTarget: ({ objectClass }) =>
    objectClassOf(objectClass) ? undefined : t("object.missing"),
  needs: "camera",
};
