import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Surface, type SurfaceProps } from "react-native-paper";

import { colors, radius } from "../tokens";

type Props = Omit<ViewProps, "style"> & Pick<SurfaceProps, "style">;

/** Paper's own Card would wrap the children, and hand props to each. */
export function Card({ style, children, ...props }: Props): ReactNode {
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
