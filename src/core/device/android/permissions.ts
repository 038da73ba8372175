import type { PermissionsAndroidStatic } from "react-native";

import type { Permissions } from "../Permissions";
import type { Spec } from "./specs/NativeRoustPermissions";

const RUNTIME_PERMISSIONS = {
  notifications: "android.permission.POST_NOTIFICATIONS",
  camera: "android.permission.CAMERA",
} as const;

export function createPermissions(
  native: Spec,
  system: Pick<PermissionsAndroidStatic, "request">,
): Permissions {
  return {
    granted: () => native.granted(),
    async prompt(permission) {
      if (native.granted()[permission]) return "granted";
      const answer = await system.request(RUNTIME_PERMISSIONS[permission]);
      // A yes is not enough while the alarm's own channel is switched off.
      if (native.granted()[permission]) return "granted";
      return answer === "denied" ? "denied" : "blocked";
    },
    openSettings: (permission) => native.openSettings(permission),
  };
}
