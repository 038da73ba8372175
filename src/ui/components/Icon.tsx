import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { GLYPHS } from "../glyphs";
import type { ColorName } from "../tokens";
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

const styles = StyleSheet.create({
  icon: { fontFamily: "MaterialDesignIcons", fontSize: 24, userSelect: "none" },
});
