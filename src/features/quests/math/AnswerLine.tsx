import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextStyle, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { colors, motion, spacing } from "#/ui/tokens";

import type { Drill } from "./drill";

const HEAD_SHAKE = [-12, 10, -6, 3, 0];

interface Props {
  drill: Drill;
  size: Pick<TextStyle, "fontSize" | "lineHeight">;
}

/** What has been typed, and what became of the last answer. */
export function AnswerLine({ drill, size }: Props): ReactNode {
  const { t } = useTranslation();
  const { typed, verdict } = drill;
  const isRight = verdict === "right";
  const tone = isRight ? "success" : "error";

  const offset = useSharedValue(0);
  useEffect(() => {
    if (verdict === null || verdict === "right") return;
    const duration = motion.calm / HEAD_SHAKE.length;
    offset.set(
      withSequence(...HEAD_SHAKE.map((x) => withTiming(x, { duration }))),
    );
  }, [verdict, offset]);
  const shaking = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <View style={styles.answer}>
      <Animated.View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t("math.answer", { typed })}
        style={[
          styles.line,
          { borderColor: colors[verdict ? tone : "primary"] },
          shaking,
        ]}
      >
        <Text
          variant="display"
          color="primary"
          centered
          tabular
          maxFontSizeMultiplier={1}
          style={[size, { height: size.lineHeight }]}
        >
          {typed}
        </Text>
      </Animated.View>
      <View style={styles.verdict}>
        {verdict && (
          <Icon
            name={isRight ? "check-circle-outline" : "close-circle-outline"}
            size={20}
            color={tone}
          />
        )}
        <Text aria-live="assertive" color={tone} maxFontSizeMultiplier={1.2}>
          {verdict && t(`math.verdicts.${verdict}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { alignItems: "center" },
  line: { width: "76%", borderBottomWidth: 2 },
  verdict: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    height: 30,
  },
});
