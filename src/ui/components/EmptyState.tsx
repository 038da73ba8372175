import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "#/hooks/useIsCompact";

import { radius, spacing } from "../tokens";
import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";

interface Props {
  /** Fills a round window above the words. */
  picture: ReactNode;
  title: string;
  detail: string;
  action?: ButtonProps;
}

export function EmptyState({
  picture,
  title,
  detail,
  action,
}: Props): ReactNode {
  const size = useIsCompact() ? 120 : 180;
  return (
    <View style={styles.state}>
      <View style={[styles.window, { width: size, height: size }]}>
        {picture}
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="headline" centered>
          {title}
        </Text>
        <Text variant="lead" color="muted" centered maxFontSizeMultiplier={1.6}>
          {detail}
        </Text>
      </View>
      {action && <Button size="large" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.base,
  },
  window: { overflow: "hidden", borderRadius: radius.round },
  words: { alignSelf: "stretch", gap: spacing.xs },
});
