import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";

interface Props {
  text: string;
  isError?: boolean;
}

/** A few words over the camera's picture. */
export function CameraAlert({ text, isError = true }: Props): ReactNode {
  return (
    <View style={[styles.alert, isError && styles.error]}>
      <Icon
        name={isError ? "close-circle-outline" : "information-outline"}
        color="text"
      />
      <Text
        role="alert"
        aria-live="assertive"
        variant="action"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    // Inside the viewfinder's corners.
    maxWidth: 232,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
    backgroundColor: colors.secondaryContainer,
  },
  error: { backgroundColor: colors.errorContainer },
  text: { flexShrink: 1 },
});
