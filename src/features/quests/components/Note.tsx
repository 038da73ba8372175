import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "#/hooks/useIsCompact";
import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";

const TONES = {
  warm: { ground: colors.primaryContainer, ink: "onPrimaryContainer" },
  calm: { ground: colors.secondaryContainer, ink: "onSecondaryContainer" },
  /** A standing fact, which is no alert. */
  quiet: { ground: "transparent", ink: "muted" },
} as const;

export interface NoteProps {
  tone: keyof typeof TONES;
  icon: IconName;
  title: string;
  detail?: string;
}

/** Slimmer than a `Notice`, because it shares the screen with a quest. */
export function Note({ tone, icon, title, detail }: NoteProps): ReactNode {
  const isCompact = useIsCompact();
  const { ground, ink } = TONES[tone];
  const isQuiet = tone === "quiet";
  const type = { color: ink, maxFontSizeMultiplier: isCompact ? 1.15 : 1.3 };

  return (
    <View
      style={[
        styles.note,
        { backgroundColor: ground },
        isCompact && styles.tight,
        isQuiet && styles.quiet,
      ]}
    >
      <Icon name={icon} size={isCompact || isQuiet ? 18 : 24} color={ink} />
      <View style={styles.words}>
        <Text
          role={isQuiet ? undefined : "alert"}
          aria-live="polite"
          variant={detail === undefined ? "caption" : "label"}
          {...type}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" {...type}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: 10,
    borderRadius: radius.medium,
  },
  tight: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 5 },
  quiet: {
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  words: { flexShrink: 1 },
});
