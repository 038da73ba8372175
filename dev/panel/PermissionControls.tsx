import type { ReactNode } from "react";

import type { Permission } from "#/core/device/Permissions";

import type { Handset } from "../../test/phone/Handset";
import { useHandset } from "../desk/useHandset";
import { Group, Toggle } from "./controls";

const LABELS: [Permission, string][] = [
  ["exactAlarms", "Exact alarms"],
  ["notifications", "Notifications"],
  ["fullScreen", "Full screen"],
  ["camera", "Camera"],
  ["returnAfterHome", "Return after Home"],
  ["battery", "Unrestricted battery"],
  ["background", "Background use"],
  ["whileUnused", "Active while unused"],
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
