import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing, TOUCH_TARGET } from "#/ui/tokens";

interface Props {
  on: boolean;
  onChange(on: boolean): void;
}

export function TorchSwitch({ on, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const ink = on ? "onPrimary" : "text";
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.torch, on && styles.lit]}
    >
      <Icon name="flashlight" size={20} color={ink} />
      <Text variant="strong" color={ink} maxFontSizeMultiplier={1.5}>
        {t("camera.torch")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  torch: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.md,
    paddingRight: spacing.base,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  lit: { backgroundColor: colors.primary },
});
