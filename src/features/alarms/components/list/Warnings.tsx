import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import { Notice } from "#/ui/components/Notice";
import { permissionButtonText } from "#/ui/permissions/permissionLook";

import { StorageNotice } from "./StorageNotice";

/** Most serious first: unheard, late, unseen, and seen only as a notification. */
const OBSTACLES = [
  { permission: "doNotDisturb", tone: "danger", icon: "volume-off" },
  { permission: "background", tone: "danger", icon: "battery-lock" },
  { permission: "exactAlarms", tone: "danger", icon: "alert-outline" },
  { permission: "notifications", tone: "warm", icon: "bell-off-outline" },
  { permission: "fullScreen", tone: "warm", icon: "cellphone-lock" },
] as const;

export function Warnings(): ReactNode {
  const { t } = useTranslation();
  const grants = useAtomValue(grantsAtom);
  const fix = useSetAtom(fixPermissionAtom);
  const obstacles = OBSTACLES.filter(({ permission }) => !grants[permission]);
  return (
    <>
      {obstacles.map(({ permission, tone, icon }) => (
        <Notice
          key={permission}
          tone={tone}
          icon={icon}
          title={t(`warnings.${permission}.title`)}
          detail={t(`warnings.${permission}.detail`)}
          action={{
            ...permissionButtonText(t("common.fix"), permission),
            onPress: () => fix(permission),
          }}
        />
      ))}
      <StorageNotice />
    </>
  );
}
