import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ScheduleMark } from "#/features/alarms/services/scheduleEdits";
import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { type ColorName, colors, radius, TOUCH_TARGET } from "#/ui/tokens";

/** What a day is to an alarm, or its place in what is being picked. */
export type DayMark = ScheduleMark | "chosen" | "between";

const INK: Record<DayMark, ColorName> = {
  rings: "onPrimary",
  added: "background",
  moved: "background",
  skipped: "muted",
  paused: "muted",
  chosen: "onPrimary",
  between: "onPrimaryContainer",
};

const BADGES: Partial<Record<DayMark, IconName>> = {
  moved: "clock-outline",
  paused: "pause",
};

interface Props {
  dayOfMonth: number;
  label: string;
  mark: DayMark | undefined;
  isToday: boolean;
  disabled: boolean;
  onPress(): void;
}

export function DayCell({
  dayOfMonth,
  label,
  mark,
  isToday,
  disabled,
  onPress,
}: Props): ReactNode {
  const badge = mark && BADGES[mark];
  const plainInk = disabled ? "outline" : "text";
  const ink = mark ? INK[mark] : plainInk;

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          isToday && !mark && styles.today,
          mark && looks[mark],
        ]}
      >
        <Text
          variant={disabled ? "body" : "strong"}
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={mark === "skipped" && styles.struck}
        >
          {mark === "added" ? `+${dayOfMonth}` : dayOfMonth}
        </Text>
        {badge && (
          <View style={styles.badge}>
            <Icon name={badge} size={12} color={ink} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const outlined = { borderWidth: 1.5, borderStyle: "dashed" } as const;

const looks = StyleSheet.create({
  rings: { backgroundColor: colors.primary },
  added: { backgroundColor: colors.secondary },
  moved: { backgroundColor: colors.secondary },
  skipped: { ...outlined, borderColor: colors.primary },
  paused: { ...outlined, borderColor: colors.outline },
  chosen: { backgroundColor: colors.primary },
  between: { backgroundColor: colors.primaryContainer },
});

const styles = StyleSheet.create({
  target: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
  },
  day: {
    width: "94%",
    maxWidth: 40,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  today: { borderWidth: 1, borderColor: colors.outline },
  struck: { textDecorationLine: "line-through" },
  badge: { marginTop: -4 },
});
