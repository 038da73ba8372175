import { t } from "../../../core/i18n";
import type { StepOf } from "../../../models/QuestStep";
import type { QuestKind } from "../QuestKind";

export const qrKind: QuestKind<StepOf<"qr">> = {
  icon: "qrcode-scan",
  name: t("qr.name"),
  pitch: t("qr.pitch"),
  create: (id) => ({ id, type: "qr", qrCodeId: "" }),
  summary: () => t("qr.pitch"),
  tag: () => t("qr.name"),
  Options: () => null,
  Quest: () => null,
  needs: "camera",
};
