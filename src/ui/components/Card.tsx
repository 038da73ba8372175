import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Surface } from "react-native-paper";

import { colors, radius } from "../tokens";

/** Paper's own Card would wrap the children, and hand props to each. */
export function Card({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <Surface mode="flat" elevation={0} {...props} style={[styles.card, style]}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
