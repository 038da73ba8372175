import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "../tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message, style }: Props): ReactNode {
  if (!message) return null;
  return (
    <View
      collapsable={false}
      role="alert"
      aria-live="polite"
      style={[styles.row, style]}
    >
      <Icon name="alert-circle-outline" size={18} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  message: { flexShrink: 1 },
});
