import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Restore } from "#/features/backup/components/Restore";
import { Button } from "#/ui/components/Button";
import { Card } from "#/ui/components/Card";
import { CardColumn } from "#/ui/components/Screen";
import { Text } from "#/ui/components/Text";
import { Toast } from "#/ui/components/Toast";
import { PermissionRow } from "#/ui/permissions/PermissionRow";
import { spacing } from "#/ui/tokens";

import { leaveWelcomeAtom } from "../atoms";
import { Masthead } from "../components/Masthead";

const ASKED = [
  "notifications",
  "exactAlarms",
  "fullScreen",
  "returnAfterHome",
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const leave = useSetAtom(leaveWelcomeAtom);
  return (
    <View style={[styles.screen, { marginTop: top, marginBottom: bottom }]}>
      <CardColumn tabIndex={0} contentContainerStyle={styles.column}>
        <Masthead />
        <View style={[styles.inset, styles.heading]}>
          <Text role="heading" variant="title">
            {t("welcome.title")}
          </Text>
          <Text color="muted">{t("welcome.privacy")}</Text>
        </View>
        <Card style={styles.rows}>
          {ASKED.map((permission) => (
            <PermissionRow
              key={permission}
              permission={permission}
              detail={t(`welcome.reasons.${permission}`)}
              action={t("welcome.allow")}
              tone="tonal"
            />
          ))}
        </Card>
        <Text variant="caption" color="muted" style={styles.inset}>
          {t("welcome.camera")}
        </Text>
        <Restore>
          {(choose) => (
            <Button
              tone="text"
              icon="tray-arrow-down"
              label={t("welcome.restore")}
              onPress={choose}
              style={styles.restore}
            />
          )}
        </Restore>
      </CardColumn>
      <View style={styles.footer}>
        <Toast />
        <Button size="large" label={t("welcome.continue")} onPress={leave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flexGrow: 1, paddingTop: spacing.base, paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  heading: { marginTop: spacing.sm },
  rows: { paddingVertical: spacing.xs },
  restore: { alignSelf: "center", marginVertical: -spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.base,
  },
});
