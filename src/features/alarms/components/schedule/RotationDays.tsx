import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { inSevens } from "#/features/alarms/services/months";
import { resized } from "#/features/alarms/services/rotations";
import { toggled } from "#/features/alarms/services/scheduleEdits";
import { type Rotation, ROTATION_DAYS } from "#/models/Alarm";
import { AfterFirstFrame } from "#/ui/components/AfterFirstFrame";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing, TOUCH_TARGET } from "#/ui/tokens";

const WEEK_DAYS = 7;

interface Props {
  rotation: Rotation;
  onChange(rotation: Rotation): void;
}

/** A tile for each day of the cycle, and one that adds a week to it. */
export function RotationDays({ rotation, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { length, on } = rotation;

  const tiles = Array.from({ length }, (_, day) => {
    const isOn = on.includes(day);
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-label={t("schedule.day", { number: day + 1 })}
        aria-checked={isOn}
        onPress={() => onChange({ ...rotation, on: toggled(on, day) })}
        style={[styles.tile, isOn ? styles.on : styles.off]}
      >
        <Text
          variant="strong"
          color={isOn ? "onPrimary" : "muted"}
          maxFontSizeMultiplier={1.3}
        >
          {day + 1}
        </Text>
      </Touchable>
    );
  });
  if (length + WEEK_DAYS <= ROTATION_DAYS.max) {
    tiles.push(
      <Touchable
        key="week"
        aria-label={t("schedule.addWeek")}
        onPress={() => onChange(resized(rotation, length + WEEK_DAYS))}
        style={styles.tile}
      >
        <Text variant="strong" color="secondary" maxFontSizeMultiplier={1.3}>
          +{WEEK_DAYS}
        </Text>
      </Touchable>,
    );
  }
  const rows = inSevens(tiles);

  return (
    <View
      collapsable={false}
      role="group"
      aria-label={t("schedule.pattern")}
      style={[styles.days, { height: rows.length * TOUCH_TARGET }]}
    >
      <AfterFirstFrame>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map(
              (tile, column) =>
                tile ?? <View key={`gap-${column}`} style={styles.tile} />,
            )}
          </View>
        ))}
      </AfterFirstFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: spacing.base - 2 },
  row: { flexDirection: "row" },
  // The border is the gap between tiles, so that their targets still touch.
  tile: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.small + 2,
  },
  on: { backgroundColor: colors.primary },
  off: { backgroundColor: colors.raised },
});
