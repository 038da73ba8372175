import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { GLYPHS } from "../glyphs";
import { type ColorName, spacing } from "../tokens";
import { inks } from "./Text";

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size, color = "muted" }: Props): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, inks[color], size ? { fontSize: size } : null]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

/** Small icons side by side, with words for them. One view draws them all. */
export function IconRun({
  names,
  label,
  color = "muted",
}: Pick<Props, "color"> & { names: IconName[]; label: string }): ReactNode {
  return (
    <Text
      role="img"
      aria-label={label}
      allowFontScaling={false}
      style={[styles.icon, inks[color], styles.run]}
    >
      {String.fromCodePoint(...names.map((name) => GLYPHS[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: "MaterialDesignIcons", fontSize: 24, userSelect: "none" },
  run: { fontSize: 20, letterSpacing: spacing.xs },
});
