import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OBJECT_CLASSES } from "#/models/ObjectClass";
import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing } from "#/ui/tokens";

import { iconOf } from "./objectLook";

interface Props {
  chosenKey: string;
  onChoose(key: string): void;
}

/** Three tiles to a row, or fewer when large text needs the room. */
export function ObjectPicker({ chosenKey, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("object.choose")} style={styles.grid}>
      {OBJECT_CLASSES.map((entry) => {
        const isChosen = entry.key === chosenKey;
        return (
          <View key={entry.key} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChoose(entry.key)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              <Icon
                name={iconOf(entry)}
                size={28}
                color={isChosen ? "text" : "secondary"}
              />
              <Text variant="caption" color={isChosen ? "text" : "muted"}>
                {entry.name}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { flexGrow: 1, minWidth: "33.3%", padding: spacing.xs },
  tile: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.medium,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: colors.secondary,
    backgroundColor: colors.secondaryContainer,
  },
});
