import type { Device } from "#/core/device/Device";
import { MINUTE_MS } from "#/core/time/units";
import type { QrCode } from "#/models/QrCode";
import {
  hardMath,
  type QuestStep,
  type StepOf,
  type SwapReason,
} from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";

import { kindOf } from "../questKinds";

// Giving up has to cost more than getting up.
export const WAY_OUT_PROBLEMS = 10;
export const WAY_OUT_AFTER_MS = 3 * MINUTE_MS;
export const DEATHS_TO_WAY_OUT = 2;

/** Why this phone cannot even begin the step, if it cannot. */
export function obstacleTo(
  step: QuestStep,
  codes: QrCode[],
  things: Thing[],
  { permissions, motion }: Pick<Device, "permissions" | "motion">,
): SwapReason | null {
  const { needs, missingTarget } = kindOf(step);
  if (needs === "camera" && !permissions.granted().camera)
    return "cameraDenied";
  if (needs === "accelerometer" && !motion.hasAccelerometer())
    return "noAccelerometer";
  return missingTarget?.(step, codes, things) ? "targetGone" : null;
}

export function hardMathFor(
  { id }: QuestStep,
  reason: SwapReason,
): StepOf<"math"> {
  return reason === "gaveUp"
    ? { ...hardMath(id), problemCount: WAY_OUT_PROBLEMS }
    : hardMath(id);
}
