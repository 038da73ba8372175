import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "../tokens";

/**
 * Sets large digits and their small unit on one baseline. They cannot nest, as
 * Android would cut the whole line down to the unit's line height.
 */
export function Quantity({
  centered,
  ...props
}: Omit<ViewProps, "style"> & { centered?: boolean }): ReactNode {
  return <View {...props} style={[styles.line, centered && styles.centered]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline" },
  // The widest times reach into a narrow screen's padding.
  centered: { justifyContent: "center", marginHorizontal: -spacing.base },
});
