import { atom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import { savedAlarmsAtom } from "#/atoms/saved";
import { kindOf } from "#/features/quests/questKinds";
import { Notice } from "#/ui/components/Notice";
import { permissionButtonText } from "#/ui/permissions/permissionLook";

import { StorageNotice } from "./StorageNotice";

/** Most serious first: unheard, late, unseen, seen only as a notification, harder. */
const OBSTACLES = [
  { permission: "doNotDisturb", tone: "danger", icon: "volume-off" },
  { permission: "background", tone: "danger", icon: "battery-lock" },
  { permission: "exactAlarms", tone: "danger", icon: "alert-outline" },
  { permission: "notifications", tone: "warm", icon: "bell-off-outline" },
  { permission: "fullScreen", tone: "warm", icon: "cellphone-lock" },
  { permission: "camera", tone: "warm", icon: "camera-off-outline" },
] as const;

const needsCameraAtom = atom((get) =>
  get(savedAlarmsAtom).some(
    ({ enabled, quests }) =>
      enabled && quests.some((step) => kindOf(step).needs === "camera"),
  ),
);

export function Warnings(): ReactNode {
  const { t } = useTranslation();
  const grants = useAtomValue(grantsAtom);
  const fix = useSetAtom(fixPermissionAtom);
  const needsCamera = useAtomValue(needsCameraAtom);
  const obstacles = OBSTACLES.filter(
    ({ permission }) =>
      !grants[permission] && (permission !== "camera" || needsCamera),
  );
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
