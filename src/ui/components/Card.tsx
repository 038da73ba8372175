import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radius } from "../tokens";

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
