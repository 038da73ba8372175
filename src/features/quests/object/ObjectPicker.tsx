import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OBJECT_CLASSES, type ObjectClass } from "#/models/ObjectClass";
import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { Touchable, type TouchableProps } from "#/ui/components/Touchable";
import { colors, radius, spacing } from "#/ui/tokens";

import { isThing, nameOf, type Target } from "./targets";

const ICONS: Record<ObjectClass["key"], IconName> = {
  cup: "coffee-outline",
  bottle: "bottle-soda-classic-outline",
  toothbrush: "toothbrush",
  sink: "faucet",
  toilet: "toilet",
  plant: "sprout-outline",
};

interface Props {
  chosen?: Target;
  onChoose(key: string): void;
  onOwnThing(): void;
}

/** Three tiles to a row, or fewer when large text needs the room. */
export function ObjectPicker({
  chosen,
  onChoose,
  onOwnThing,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOwn = chosen !== undefined && isThing(chosen);
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={t("object.choose")}
      style={styles.grid}
    >
      {OBJECT_CLASSES.map((entry) => (
        <View key={entry.key} style={styles.cell}>
          <Tile
            icon={ICONS[entry.key]}
            isChosen={entry === chosen}
            onPress={() => onChoose(entry.key)}
          >
            <Text variant="caption" color={entry === chosen ? "text" : "muted"}>
              {nameOf(entry)}
            </Text>
          </Tile>
        </View>
      ))}
      <View style={[styles.cell, styles.wideCell]}>
        <Tile
          icon="kettle-outline"
          isChosen={isOwn}
          onPress={onOwnThing}
          style={styles.wideTile}
        >
          <View style={styles.words}>
            <Text maxFontSizeMultiplier={1.6}>{t("object.own.name")}</Text>
            <Text
              variant="caption"
              color={isOwn ? "onSecondaryContainer" : "muted"}
              maxFontSizeMultiplier={1.6}
            >
              {isOwn ? chosen.name : t("object.own.pitch")}
            </Text>
          </View>
          <Icon name="chevron-right" />
        </Tile>
      </View>
    </View>
  );
}

function Tile({
  icon,
  isChosen,
  style,
  children,
  onPress,
}: TouchableProps & { icon: IconName; isChosen: boolean }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.tile, isChosen && styles.chosen, style]}
    >
      <Icon name={icon} size={28} color={isChosen ? "text" : "secondary"} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { flexGrow: 1, minWidth: "33.3%", padding: spacing.xs },
  wideCell: { width: "100%" },
  tile: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.medium,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  wideTile: {
    flexDirection: "row",
    gap: spacing.md,
    paddingLeft: spacing.base,
    paddingRight: spacing.sm,
  },
  words: { flex: 1 },
  chosen: {
    borderColor: colors.secondary,
    backgroundColor: colors.secondaryContainer,
  },
});
