import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { firstWeekdayAtom } from "#/atoms/clock";
import { weekdayName, weekFrom } from "#/core/time/timeText";
import { toggled } from "#/features/alarms/services/scheduleEdits";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing, TOUCH_TARGET } from "#/ui/tokens";

interface Props {
  days: number[];
  onChange(days: number[]): void;
}

export const RepeatDays = memo(({ days, onChange }: Props): ReactNode => {
  const { t } = useTranslation();
  const week = weekFrom(useAtomValue(firstWeekdayAtom));

  return (
    <View
      collapsable={false}
      role="group"
      aria-label={t("editor.repeat")}
      style={styles.week}
    >
      {week.map((weekday) => {
        const isOn = days.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={weekdayName(weekday, "long")}
            aria-checked={isOn}
            onPress={() => onChange(toggled(days, weekday))}
            style={styles.target}
          >
            <View style={[styles.day, isOn && styles.dayOn]}>
              <Text
                variant={isOn ? "strong" : "body"}
                color={isOn ? "onPrimary" : "muted"}
                maxFontSizeMultiplier={1.4}
              >
                {weekdayName(weekday, "initial")}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: "row", paddingHorizontal: spacing.sm },
  target: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  day: {
    width: "92%",
    maxWidth: 44,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  dayOn: { backgroundColor: colors.primary },
});
