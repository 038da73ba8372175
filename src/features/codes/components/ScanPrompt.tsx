import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { characterCount, isolated } from "#/core/text/userText";
import type { QrCode } from "#/models/QrCode";
import { Prompt } from "#/ui/components/Prompt";

import { originOf } from "../services/codeLook";

/** A longer name goes in smaller type, which leaves room for the picture. */
const LONGEST_HEADLINE_NAME = 16;

/** Says which code to scan, over a viewfinder. */
export function ScanPrompt({ code }: { code: QrCode }): ReactNode {
  const { t } = useTranslation();
  return characterCount(code.name) > LONGEST_HEADLINE_NAME ? (
    <Prompt title={t("codes.scanYours")} detail={code.name} />
  ) : (
    <Prompt
      title={t("codes.scan", { name: isolated(code.name) })}
      detail={t(`codes.${originOf(code)}.aim`)}
    />
  );
}
