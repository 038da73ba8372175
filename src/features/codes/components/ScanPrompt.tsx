import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isolated } from "#/core/text/userText";
import { fitsHeadline } from "#/features/belongings/names";
import type { QrCode } from "#/models/QrCode";
import { Prompt } from "#/ui/components/Prompt";

import { originOf } from "../services/codeLook";

/** Says which code to scan, over a viewfinder. */
export function ScanPrompt({ code }: { code: QrCode }): ReactNode {
  const { t } = useTranslation();
  return fitsHeadline(code.name) ? (
    <Prompt
      title={t("codes.scan", { name: isolated(code.name) })}
      detail={t(`codes.${originOf(code)}.aim`)}
    />
  ) : (
    <Prompt title={t("codes.scanYours")} detail={code.name} />
  );
}
