import type { ReactNode } from "react";

import type { Movement } from "../../test/phone/Accelerometer";
import type { Handset } from "../../test/phone/Handset";
import { useHandset } from "../desk/useHandset";
import { Control, Group, Toggle } from "./controls";

const MOVEMENTS: Movement[] = [
  { label: "Keep shaking", peakG: 3.4, peaksPerSecond: 3.3 },
  { label: "Walk about", peakG: 1.6, peaksPerSecond: 2 },
];

export function MotionControls({ handset }: { handset: Handset }): ReactNode {
  const { motion, changed } = handset;
  useHandset(handset);
  return (
    <Group title={`Motion (sensor ${motion.isRunning() ? "on" : "off"})`}>
      <Control
        icon="vibrate"
        label="Shake once"
        onClick={() => motion.accelerate(3)}
      />
      {MOVEMENTS.map((movement) => (
        <Toggle
          key={movement.label}
          label={movement.label}
          on={movement === motion.movement}
          onChange={(on) => {
            motion.move(on ? movement : null);
            changed.emit();
          }}
        />
      ))}
      <Toggle
        label="Held sideways"
        on={motion.quarterTurns === 1}
        onChange={(on) => {
          motion.turn(on ? 1 : 0);
          changed.emit();
        }}
      />
      <Toggle
        label="No accelerometer"
        on={!motion.fitted}
        onChange={(missing) => {
          motion.fitted = !missing;
          changed.emit();
        }}
      />
    </Group>
  );
}
