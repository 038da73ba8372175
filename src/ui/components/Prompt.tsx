import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "#/hooks/useIsCompact";

import { spacing } from "../tokens";
import { Text } from "./Text";

interface Props {
  title: string;
  detail: string;
}

/** What to do, at the top of a quest or a camera view. Screen readers hear it change. */
export function Prompt({ title, detail }: Props): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={isCompact ? styles.tight : styles.roomy}
    >
      <Text
        role="heading"
        variant="headline"
        centered
        maxFontSizeMultiplier={isCompact ? 1 : 1.2}
      >
        {title}
      </Text>
      <Text
        variant="lead"
        color="muted"
        centered
        maxFontSizeMultiplier={isCompact ? 1.2 : 1.5}
      >
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tight: { marginTop: spacing.sm },
  roomy: { marginTop: spacing.lg },
});
