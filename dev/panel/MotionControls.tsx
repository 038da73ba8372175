import type { ReactNode } from "react";

import type { Handset } from "../phone/Handset";
import { Control, Group } from "./controls";

export function MotionControls({ handset }: { handset: Handset }): ReactNode {
  return (
    <Group title="Motion">
      <Control
        icon="vibrate"
        label="Shake"
        onClick={() => handset.motion.accelerate(3)}
      />
    </Group>
  );
}
