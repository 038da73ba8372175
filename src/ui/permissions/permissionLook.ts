import type { Permission } from "#/core/device/Permissions";
import { t } from "#/core/i18n";

import type { IconName } from "../components/Icon";

export const PERMISSION_ICONS: Record<Permission, IconName> = {
  exactAlarms: "alarm-check",
  notifications: "bell-outline",
  fullScreen: "cellphone-lock",
  camera: "camera-outline",
  returnAfterHome: "home-export-outline",
  battery: "battery-heart-outline",
  background: "battery-lock",
  whileUnused: "alarm-off",
  doNotDisturb: "minus-circle-outline",
};

/** Several buttons may read "Fix", so a screen reader also hears what of. */
export function permissionButtonText(
  action: string,
  permission: Permission,
): { label: string; "aria-label": string } {
  return {
    label: action,
    "aria-label": t("settings.permissionAction", {
      action,
      permission: t(`settings.permissions.${permission}`),
    }),
  };
}
