import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import { Icon } from "#/ui/components/Icon";
import { Sheet } from "#/ui/components/Sheet";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { radius, spacing } from "#/ui/tokens";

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
    <Sheet title={t("qr.choose")} onClose={onClose}>
      <View role="radiogroup" aria-label={t("qr.choose")}>
        {codes.map(({ id, name }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === chosenId}
            onPress={() => onChoose(id)}
            style={styles.row}
          >
            {id === chosenId ? (
              <Icon name="radiobox-marked" color="primary" />
            ) : (
              <Icon name="radiobox-blank" />
            )}
            <Text style={styles.name}>{name}</Text>
          </Touchable>
        ))}
      </View>
      <Touchable onPress={onNew} style={styles.row}>
        <Icon name="plus" color="primary" />
        <Text variant="strong" color="primary" style={styles.name}>
          {t("qr.new")}
        </Text>
      </Touchable>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    padding: spacing.base,
    borderRadius: radius.medium,
  },
  name: { flex: 1 },
});
