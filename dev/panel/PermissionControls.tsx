import type { ReactNode } from "react";

import type { Permission } from "../../src/core/device/Permissions";
import { useHandset } from "../desk/useHandset";
import type { Handset } from "../phone/Handset";
import { Group, Toggle } from "./controls";

const LABELS: [Permission, string][] = [
  ["exactAlarms", "Exact alarms"],
  ["notifications", "Notifications"],
  ["fullScreen", "Full screen"],
  ["camera", "Camera"],
  ["returnAfterHome", "Return after Home"],
  ["battery", "Unrestricted battery"],
  ["background", "Background use"],
  ["doNotDisturb", "Through Do Not Disturb"],
];

export function PermissionControls({
  handset,
}: {
  handset: Handset;
}): ReactNode {
  useHandset(handset);
  return (
    <Group title="Permissions">
      {LABELS.map(([permission, label]) => (
        <Toggle
          key={permission}
          label={label}
          on={handset.memory.grants[permission]}
          onChange={(on) => window.phone.setPermission(permission, on)}
        />
      ))}
    </Group>
  );
}
