import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { savedThingsAtom } from "#/atoms/saved";
import { NameSheet } from "#/features/belongings/NameSheet";

type Props = Omit<
  ComponentProps<typeof NameSheet>,
  "icon" | "words" | "others"
>;

export function ThingNameSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <NameSheet
      {...props}
      icon="cube-outline"
      others={useAtomValue(savedThingsAtom)}
      words={{
        advice: t("things.name.advice"),
        hint: t("things.name.hint"),
        empty: t("things.name.empty"),
        taken: t("things.name.taken"),
      }}
    />
  );
}
