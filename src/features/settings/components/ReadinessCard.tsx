import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { grantsAtom } from "#/atoms/permissions";
import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";
import { Text } from "#/ui/components/Text";
import { PermissionRow } from "#/ui/permissions/PermissionRow";
import { spacing } from "#/ui/tokens";

import { TestAlarm } from "./TestAlarm";

/** Most serious first. */
const NEEDED = [
  "doNotDisturb",
  "background",
  "exactAlarms",
  "notifications",
  "fullScreen",
  "whileUnused",
] as const;
const ADVISED = ["camera", "returnAfterHome", "battery"] as const;
/** The others are listed only while they could silence an alarm. */
const LISTED_IF_ALLOWED = [
  "exactAlarms",
  "notifications",
  "fullScreen",
  ...ADVISED,
] as const;

/** All that the phone could put in an alarm's way, and a test of the lot. */
export function ReadinessCard(): ReactNode {
  const { t } = useTranslation();
  const grants = useAtomValue(grantsAtom);
  const needed = NEEDED.filter((permission) => !grants[permission]);
  const advised = ADVISED.filter((permission) => !grants[permission]);
  const allowed = LISTED_IF_ALLOWED.filter((permission) => grants[permission]);

  return (
    <Card style={styles.card}>
      {needed[0] ? (
        <Row
          icon="alert-circle-outline"
          iconColor="error"
          title={t(`warnings.${needed[0]}.title`)}
          detail={t("settings.verdict.toFix", { count: needed.length })}
        />
      ) : (
        <Row
          icon="check-circle-outline"
          iconColor="success"
          title={t("settings.verdict.ready")}
          detail={
            advised.length > 0
              ? t("settings.verdict.advised", { count: advised.length })
              : t("settings.verdict.allAllowed")
          }
        />
      )}
      {[...needed, ...advised].map((permission, index) => (
        <PermissionRow
          key={permission}
          permission={permission}
          detail={t(`settings.without.${permission}`)}
          action={t("common.fix")}
          tone={index < needed.length ? "filled" : "tonal"}
        />
      ))}
      {allowed.map((permission) => (
        <View key={permission} accessible style={styles.line}>
          <Text variant="caption" color="muted" style={styles.name}>
            {t(`settings.permissions.${permission}`)}
          </Text>
          <Text variant="caption" color="success">
            {t("settings.allowed")}
          </Text>
        </View>
      ))}
      <View style={styles.test}>
        <TestAlarm />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    // Under the words of the rows above, past their icons.
    paddingLeft: 2 * spacing.base + 24,
    paddingRight: spacing.base,
    paddingVertical: 5,
  },
  name: { flexGrow: 1, maxWidth: "100%" },
  test: { padding: spacing.base, paddingTop: spacing.md },
});
