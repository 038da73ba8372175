import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import type { Permission } from "#/core/device/Permissions";

import { Button, type ButtonProps } from "../components/Button";
import { Icon } from "../components/Icon";
import { Row } from "../components/Row";
import { Text } from "../components/Text";
import { spacing } from "../tokens";
import { PERMISSION_ICONS, permissionButtonText } from "./permissionLook";

interface Props {
  permission: Permission;
  detail?: string;
  /** The word on the button that asks for it. */
  action: string;
  tone: ButtonProps["tone"];
}

/** A permission as it stands now: allowed, or with the way to allow it. */
export function PermissionRow({
  permission,
  detail,
  action,
  tone,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isGranted = useAtomValue(grantsAtom)[permission];
  const fix = useSetAtom(fixPermissionAtom);
  return (
    <Row
      icon={PERMISSION_ICONS[permission]}
      title={t(`settings.permissions.${permission}`)}
      detail={detail}
    >
      {isGranted ? (
        <View style={styles.allowed}>
          <Icon name="check" size={20} color="success" />
          <Text variant="caption" color="success">
            {t("settings.allowed")}
          </Text>
        </View>
      ) : (
        <Button
          {...permissionButtonText(action, permission)}
          tone={tone}
          onPress={() => fix(permission)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  allowed: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginVertical: spacing.xs,
  },
  button: { minWidth: 72, marginVertical: 2 },
});
