import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Question } from "./Question";

interface Props {
  onDiscard(): void;
  onKeep(): void;
}

export function DiscardQuestion({ onDiscard, onKeep }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Question
      title={t("common.discard.title")}
      detail={t("common.discard.detail")}
      answers={[
        {
          label: t("common.discard.confirm"),
          tone: "danger",
          onPress: onDiscard,
        },
        { label: t("common.discard.keep"), onPress: onKeep },
      ]}
      onClose={onKeep}
    />
  );
}
