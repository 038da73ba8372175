import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";

import { MATCH_CONFIDENCE } from "#/core/vision/confidence";
import { Text } from "#/ui/components/Text";
import { colors, motion, radius, spacing } from "#/ui/tokens";

/** Never rounds a frame that falls short up to the mark. */
function percentOf(confidence: number): number {
  const ceiling = confidence < MATCH_CONFIDENCE ? MATCH_CONFIDENCE - 0.01 : 1;
  return Math.round(Math.min(confidence, ceiling) * 100);
}

const NEEDED = percentOf(MATCH_CONFIDENCE);

interface Props {
  name: string;
  confidence: number;
}

export function ConfidenceBar({ name, confidence }: Props): ReactNode {
  const { t } = useTranslation();
  const percent = percentOf(confidence);
  const color = percent >= NEEDED ? "success" : "primary";
  const eased = useDerivedValue(() =>
    withTiming(percent, { duration: motion.calm }),
  );
  const filling = useAnimatedStyle(() => ({
    transform: [{ translateX: `${eased.get() - 100}%` }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("object.confidence", { name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={t("object.reading", { percent, needed: NEEDED })}
      style={styles.meter}
    >
      <View style={styles.words}>
        <Text maxFontSizeMultiplier={1.5} style={styles.name}>
          {name}
        </Text>
        <Text color={color} tabular maxFontSizeMultiplier={1.5}>
          {t("object.percent", { percent })}
        </Text>
      </View>
      <View>
        <View style={styles.track}>
          <Animated.View
            style={[styles.fill, { backgroundColor: colors[color] }, filling]}
          />
        </View>
        <View style={styles.mark} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    gap: spacing.xs,
    marginTop: spacing.base,
    marginHorizontal: spacing.sm,
  },
  words: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
  track: {
    height: 10,
    marginVertical: spacing.xs,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  fill: { flex: 1, borderRadius: radius.round },
  mark: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: `${NEEDED}%`,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
});
