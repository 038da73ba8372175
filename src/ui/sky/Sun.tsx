import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, sunColors } from "../tokens";
import { gradient } from "./gradient";

/** How many times wider than the sun its glow is. */
export const GLOW = 2.8;

export function Sun({ size }: { size: number }): ReactNode {
  return (
    <View style={[styles.glow, { width: size * GLOW, height: size * GLOW }]}>
      <View style={[styles.disc, { width: size, height: size }]} />
    </View>
  );
}

const { primary } = colors;

const styles = StyleSheet.create({
  glow: {
    alignItems: "center",
    justifyContent: "center",
    ...gradient(
      `radial-gradient(circle closest-side, ${primary}73 30%, ${primary}29 65%, ${primary}00)`,
    ),
  },
  disc: {
    borderRadius: radius.round,
    ...gradient(`linear-gradient(${sunColors.top}, ${sunColors.bottom})`),
  },
});
