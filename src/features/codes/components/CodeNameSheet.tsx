import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { savedCodesAtom } from "#/atoms/saved";
import { NameSheet } from "#/features/belongings/NameSheet";
import type { CodeContent } from "#/models/QrCode";

import { codeIcon, originOf } from "../services/codeLook";

interface Props extends Omit<
  ComponentProps<typeof NameSheet>,
  "icon" | "words" | "others"
> {
  /** None for a printout that is still to be made. */
  content?: CodeContent;
}

export function CodeNameSheet({ content, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const codes = useAtomValue(savedCodesAtom);
  const origin = content ? originOf(content) : "printout";
  return (
    <NameSheet
      {...sheet}
      icon={
        content && origin === "scanned"
          ? codeIcon(content)
          : "map-marker-outline"
      }
      words={{
        advice: t(`codes.${origin}.nameAdvice`),
        hint: t(`codes.${origin}.nameHint`),
        empty: t("codes.name.empty"),
        taken: t("codes.name.taken"),
      }}
      others={codes}
    />
  );
}
