import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../tokens";
import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";

export interface ActionBarProps {
  /** Words for what the action will bring about, as in "Rings in 7 h 42 min". */
  summary?: ReactNode;
  detail?: ReactNode;
  action: ButtonProps;
}

/** A screen's main action, pinned where the thumb is. */
export function ActionBar({
  summary,
  detail,
  action,
}: ActionBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + spacing.md }]}>
      {summary !== undefined && (
        <View style={styles.words}>
          <Text maxFontSizeMultiplier={1.25}>{summary}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.25}>
              {detail}
            </Text>
          )}
        </View>
      )}
      <Button
        size="large"
        {...action}
        style={summary === undefined ? styles.alone : styles.beside}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.base,
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, flexBasis: 120 },
  beside: { minWidth: "40%" },
  alone: { flexGrow: 1 },
});
