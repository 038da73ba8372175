import type { MotionSample } from "#/core/device/Motion";

const FORCE_G = 2.5;
const GAP_MS = 250;

/** Goes by the sensor's own times, so samples that arrive in a burst still count. */
export function isShake(
  { g, atMs }: MotionSample,
  lastShakeAtMs: number,
): boolean {
  return g > FORCE_G && atMs - lastShakeAtMs >= GAP_MS;
}
