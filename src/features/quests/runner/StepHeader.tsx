import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { IconButton } from "#/ui/components/IconButton";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";

interface Props {
  index: number;
  total: number;
  /** The quest's type, by the name under which it was chosen. */
  name: string;
  time?: string;
  progress: SharedValue<number>;
  onClose?(): void;
}

export function StepHeader({
  index,
  total,
  name,
  time,
  progress,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const filling = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(progress.get() - 1) * 100}%` }],
  }));

  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          {t("quests.step", { number: index + 1, total })}
        </Text>
        <Text
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.name}
        >
          {name}
        </Text>
        <Text color="muted" maxFontSizeMultiplier={1.15}>
          {time ?? t("quests.preview")}
        </Text>
        {onClose && (
          <IconButton
            icon="close"
            label={t("common.close")}
            onPress={onClose}
            style={styles.close}
          />
        )}
      </View>
      <View style={styles.bars}>
        {Array.from({ length: total }, (_, bar) => (
          <View key={bar} style={styles.bar}>
            {bar < index && <View style={styles.fill} />}
            {bar === index && <Animated.View style={[styles.fill, filling]} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  words: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
  close: {
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.md,
  },
  bars: { flexDirection: "row", gap: 6, pointerEvents: "none" },
  bar: {
    flex: 1,
    height: 6,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  fill: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
