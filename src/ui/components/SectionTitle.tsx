import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../tokens";
import { Text } from "./Text";

interface Props {
  title: string;
  aside?: string;
}

export function SectionTitle({ title, aside }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="primary" style={styles.title}>
        {title}
      </Text>
      {aside !== undefined && (
        <Text variant="caption" color="muted">
          {aside}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "baseline",
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
