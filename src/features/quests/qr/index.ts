import { t } from "#/core/i18n";
import { isolated } from "#/core/text/userText";
import { codeOf } from "#/models/QrCode";
import type { StepOf } from "#/models/QuestStep";

import type { QuestKind } from "../QuestKind";
import { ScanOptions } from "./ScanOptions";
import { ScanQuest } from "./ScanQuest";

export const qrKind: QuestKind<StepOf<"qr">> = {
  icon: "qrcode-scan",
  name: () => t("qr.name"),
  pitch: () => t("qr.pitch"),
  create: (id, codes) => ({ id, type: "qr", qrCodeId: codes[0]?.id ?? "" }),
  summary(step, codes) {
    const code = codeOf(step, codes);
    return code
      ? t("codes.scan", { name: isolated(code.name) })
      : t("qr.noCode");
  },
  tag: (step, codes) => isolated(codeOf(step, codes)?.name ?? t("qr.name")),
  Options: ScanOptions,
  Quest: ScanQuest,
  missingTarget: (step, codes) =>
    codeOf(step, codes) ? undefined : t("qr.missing"),
  needs: "camera",
};
