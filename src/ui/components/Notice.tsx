import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, colors, radius, spacing } from "../tokens";
import { FLOATING_TEXT_SCALE } from "../typography";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
  danger: { ground: colors.errorContainer, ink: "text" },
  warm: { ground: colors.primaryContainer, ink: "onPrimaryContainer" },
  calm: { ground: colors.secondaryContainer, ink: "onSecondaryContainer" },
} satisfies Record<string, { ground: string; ink: ColorName }>;

interface Props {
  tone: keyof typeof TONES;
  icon: IconName;
  title: string;
  detail?: string;
  action?: Pick<ButtonProps, "label" | "aria-label" | "onPress">;
  /** For a notice that lies over something in use: large text grows it less. */
  compact?: boolean;
}

export function Notice({
  tone,
  icon,
  title,
  detail,
  action,
  compact,
}: Props): ReactNode {
  const { ground, ink } = TONES[tone];
  const maxScale = compact ? FLOATING_TEXT_SCALE : undefined;
  return (
    <View style={[styles.notice, { backgroundColor: ground }]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Text
          role="alert"
          aria-live="polite"
          color={ink}
          maxFontSizeMultiplier={maxScale}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={ink} maxFontSizeMultiplier={maxScale}>
            {detail}
          </Text>
        )}
      </View>
      {action && <Button tone="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  // Narrower than this, the words send the action to a line of its own.
  words: { flexGrow: 1, flexBasis: 150 },
  action: { marginRight: -spacing.sm },
});
