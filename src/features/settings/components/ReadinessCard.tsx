import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";
import { PERMISSION_ICONS } from "#/ui/permissions/permissionLook";
import { PermissionRow } from "#/ui/permissions/PermissionRow";
import { spacing } from "#/ui/tokens";

import { TestAlarm } from "./TestAlarm";

const LISTED_IF_MISSING = ["doNotDisturb", "background"] as const;
const ALWAYS_LISTED = [
  "exactAlarms",
  "notifications",
  "fullScreen",
  "camera",
  "returnAfterHome",
] as const;

/** All that the phone could put in an alarm's way, and a test of the lot. */
export function ReadinessCard(): ReactNode {
  const { t } = useTranslation();
  const grants = useAtomValue(grantsAtom);
  const fix = useSetAtom(fixPermissionAtom);
  const listed = [
    ...LISTED_IF_MISSING.filter((permission) => !grants[permission]),
    ...ALWAYS_LISTED,
  ];

  return (
    <Card style={styles.card}>
      {listed.map((permission) => (
        <PermissionRow
          key={permission}
          permission={permission}
          detail={
            grants[permission] ? undefined : t(`settings.without.${permission}`)
          }
          action={t("common.fix")}
          tone={permission === "returnAfterHome" ? "tonal" : "filled"}
        />
      ))}
      <Row
        icon={PERMISSION_ICONS.battery}
        title={t("settings.permissions.battery")}
        detail={t(`settings.battery.${grants.battery ? "off" : "on"}`)}
        onPress={() => fix("battery")}
      />
      <View style={styles.test}>
        <TestAlarm />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  test: { padding: spacing.base, paddingTop: spacing.sm },
});
