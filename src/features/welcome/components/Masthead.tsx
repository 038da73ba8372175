import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsCompact } from "#/hooks/useIsCompact";
import { Card } from "#/ui/components/Card";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";
import { spacing } from "#/ui/tokens";

/** The name over a dawn sky, which takes whatever height is to spare. */
export function Masthead(): ReactNode {
  const { t } = useTranslation();
  const sunSize = useIsCompact() ? 56 : 104;
  return (
    <Card style={[styles.card, { paddingBottom: sunSize + spacing.md }]}>
      <Sky
        progress={DAYLIGHT.dawn}
        sunSize={sunSize}
        ground="card"
        groundHeight={spacing.base}
      />
      <Text role="heading" variant="display" centered>
        {t("common.appName")}
      </Text>
      <Text centered maxFontSizeMultiplier={1.3}>
        {t("welcome.tagline")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center", padding: spacing.md },
});
