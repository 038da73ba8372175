import { atom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { fixPermissionAtom, grantsAtom } from "#/atoms/permissions";
import { savedAlarmsAtom, storageTroubleAtom } from "#/atoms/saved";
import { kindOf } from "#/features/quests/questKinds";
import type { Alarm } from "#/models/Alarm";
import { Notice } from "#/ui/components/Notice";
import { permissionButtonText } from "#/ui/permissions/permissionLook";

import { StorageNotice } from "./StorageNotice";

/** Most serious first: unheard, late, unseen, seen only as a notification, far off, harder. */
const OBSTACLES = [
  { permission: "doNotDisturb", tone: "danger", icon: "volume-off" },
  { permission: "background", tone: "danger", icon: "battery-lock" },
  { permission: "exactAlarms", tone: "danger", icon: "alert-outline" },
  { permission: "notifications", tone: "warm", icon: "bell-off-outline" },
  { permission: "fullScreen", tone: "warm", icon: "cellphone-lock" },
  { permission: "whileUnused", tone: "warm", icon: "alarm-off" },
  { permission: "camera", tone: "warm", icon: "camera-off-outline" },
] as const;

function needsCamera({ enabled, quests }: Alarm): boolean {
  return enabled && quests.some((step) => kindOf(step).needs === "camera");
}

const lacksCameraAtom = atom(
  (get) => !get(grantsAtom).camera && get(savedAlarmsAtom).some(needsCamera),
);

const obstaclesAtom = atom((get) =>
  OBSTACLES.filter(({ permission }) =>
    permission === "camera"
      ? get(lacksCameraAtom)
      : !get(grantsAtom)[permission],
  ),
);

export function Warnings(): ReactNode {
  const trouble = useAtomValue(storageTroubleAtom);
  const hasTrouble = trouble.notices.length + trouble.unread.length > 0;
  return (
    <>
      {useAtomValue(obstaclesAtom).map((obstacle) => (
        <Warning key={obstacle.permission} {...obstacle} />
      ))}
      {hasTrouble && <StorageNotice {...trouble} />}
    </>
  );
}

function Warning({
  permission,
  tone,
  icon,
}: (typeof OBSTACLES)[number]): ReactNode {
  const { t } = useTranslation();
  const fix = useSetAtom(fixPermissionAtom);
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={t(`warnings.${permission}.title`)}
      detail={t(`warnings.${permission}.detail`)}
      action={{
        ...permissionButtonText(t("common.fix"), permission),
        onPress: () => fix(permission),
      }}
    />
  );
}
