import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDelay } from "#/hooks/useDelay";
import { Appear } from "#/ui/components/Appear";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing } from "#/ui/tokens";

import { WAY_OUT_AFTER_MS, WAY_OUT_PROBLEMS } from "./swap";

interface Props {
  stepMs: number;
  onPress(): void;
}

/** "I can't do this", once the step has had its three minutes. */
export function WayOut({ stepMs, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const [leftAtStartMs] = useState(Math.max(0, WAY_OUT_AFTER_MS - stepMs));
  const [waited, setWaited] = useState(false);
  useDelay(leftAtStartMs, () => setWaited(true));
  // The timer may pause out of sight, but the session's count does not.
  if (!waited && stepMs < WAY_OUT_AFTER_MS) return null;

  const cost = t("quests.wayOutCost", { amount: WAY_OUT_PROBLEMS });
  return (
    <Appear>
      <Touchable
        aria-label={t("quests.wayOut")}
        accessibilityHint={cost}
        onPress={onPress}
        style={styles.button}
      >
        <Text
          variant="strong"
          color="primary"
          centered
          maxFontSizeMultiplier={1.3}
        >
          {t("quests.wayOut")}
        </Text>
        <Text
          variant="caption"
          color="muted"
          centered
          maxFontSizeMultiplier={1.1}
        >
          {cost}
        </Text>
      </Touchable>
    </Appear>
  );
}

const styles = StyleSheet.create({
  button: {
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.outline,
  },
});
