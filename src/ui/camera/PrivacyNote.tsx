import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsCompact } from "#/hooks/useIsCompact";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

/** A short phone gives this room to the picture. */
export function PrivacyNote(): ReactNode {
  const { t } = useTranslation();
  if (useIsCompact()) return null;
  return (
    <Text
      variant="caption"
      color="muted"
      centered
      maxFontSizeMultiplier={1.5}
      style={styles.note}
    >
      {t("camera.privacy")}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.base, marginBottom: spacing.sm },
});
