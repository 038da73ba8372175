import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";

import { type ColorName, colors } from "../tokens";
import { maxTextScale, type TextVariant, typography } from "../typography";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Digits of one width, for numbers that change. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  tabular,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScale[variant]}
      {...props}
      style={[
        variants[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
