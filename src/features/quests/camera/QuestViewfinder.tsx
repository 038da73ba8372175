import { type ReactNode, useState } from "react";

import { carryingDetector } from "#/core/vision/handling";
import { useMotion } from "#/ui/camera/useMotion";
import { Viewfinder, type ViewfinderProps } from "#/ui/camera/Viewfinder";

import { useTorch } from "../runner/useTorch";

interface Props extends Omit<ViewfinderProps, "torch"> {
  onEffort?(): void;
}

/** A viewfinder that counts the walk to the target as effort, and remembers its torch. */
export function QuestViewfinder({ onEffort, ...props }: Props): ReactNode {
  const [isCarried] = useState(carryingDetector);
  useMotion((sample) => isCarried(sample) && onEffort?.());
  return <Viewfinder {...props} torch={useTorch()} />;
}
