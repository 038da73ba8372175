import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SwapReason } from "#/models/QuestStep";
import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";

/** Slimmer than a `Notice`, because it shares the screen with the pad throughout. */
export function SwapNote({ reason }: { reason: SwapReason }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon name="swap-horizontal" color="onSecondaryContainer" />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        color="onSecondaryContainer"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {t(`quests.swap.${reason}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.secondaryContainer,
  },
  text: { flex: 1 },
});
