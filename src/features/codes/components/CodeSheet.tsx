import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import { Button } from "#/ui/components/Button";
import { ChoiceRow } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";

interface Props {
  chosenId: string;
  onChoose(codeId: string): void;
  onNew(): void;
  onClose(): void;
}

export function CodeSheet({
  chosenId,
  onChoose,
  onNew,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const codes = useAtomValue(savedCodesAtom);
  return (
    <Sheet
      title={t("codes.choose")}
      onClose={onClose}
      footer={
        <Button
          tone="tonal"
          icon="plus"
          label={t("codes.new")}
          onPress={onNew}
        />
      }
    >
      <View
        collapsable={false}
        role="radiogroup"
        aria-label={t("codes.choose")}
      >
        {codes.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={name}
            checked={id === chosenId}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
