import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, colors, radius, spacing } from "../tokens";
import { Button } from "./Button";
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
  action?: { label: string; onPress(): void };
}

export function Notice({
  tone,
  icon,
  title,
  detail,
  action,
}: Props): ReactNode {
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: ground }]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Text role="alert" aria-live="polite" color={ink}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={ink}>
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
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  action: { marginRight: -spacing.sm },
});
