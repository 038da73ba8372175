import { createContext, type ReactNode, use } from "react";
import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
  useWindowDimensions,
} from "react-native";

import { type ColorName, colors } from "../tokens";
import { maxTextScale, type TextVariant, typography } from "../typography";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Digits of one width, for numbers that change. */
  tabular?: boolean;
  "aria-live"?: "polite" | "assertive";
}

const ScaleContext = createContext(PixelRatio.getFontScale());

/** Follows the phone's text size once, for every `Text` inside it. */
export function TextScale({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <ScaleContext value={fontScale}>{children}</ScaleContext>;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  tabular,
  maxFontSizeMultiplier: cap = maxTextScale[variant],
  style,
  ...props
}: Props): ReactNode {
  const fontScale = use(ScaleContext);
  const isCapped = typeof cap === "number" && fontScale > cap;
  const look = [
    variants[variant],
    inks[color],
    centered && styles.centered,
    tabular && styles.tabular,
    style,
  ];
  return (
    <NativeText
      allowFontScaling={!isCapped}
      maxFontSizeMultiplier={cap}
      // Android reads aria-live on a View, but not on a Text.
      accessibilityLiveRegion={props["aria-live"]}
      {...props}
      style={isCapped ? enlarged(StyleSheet.flatten(look), cap) : look}
    />
  );
}

/** Android's own cap holds the letters back, but lets their lines grow. */
function enlarged(look: TextStyle, scale: number): TextStyle {
  const { fontSize, lineHeight } = look;
  return {
    ...look,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

const variants = StyleSheet.create(typography);

export const inks = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
