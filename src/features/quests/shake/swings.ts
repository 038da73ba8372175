import type { MotionSample } from "#/core/device/Motion";

const FORCE_G = 2.5;
const EFFORT_G = 1.5;
const GAP_MS = 250;
const SMOOTHING_MS = 40;

/** Goes by the sensor's own times, so samples that arrive in a burst still count. */
export function isShake(
  { g, atMs }: MotionSample,
  lastShakeAtMs: number,
): boolean {
  return g > FORCE_G && atMs - lastShakeAtMs >= GAP_MS;
}

/**
 * Finds the swings that are honest but too weak to count. The phone's motor can
 * reach their force too, but it turns within milliseconds, so smoothing drops it.
 */
export function weakSwingFinder(
  startedAtMs: number,
): (sample: MotionSample) => boolean {
  let smoothG = 1;
  let sampledAtMs = startedAtMs;
  let foundAtMs = -Infinity;

  return ({ g, atMs }) => {
    if (!Number.isFinite(g)) return false;
    const weight = 1 - Math.exp(-Math.abs(atMs - sampledAtMs) / SMOOTHING_MS);
    smoothG += (g - smoothG) * weight;
    sampledAtMs = atMs;
    const isWeak = Math.min(g, smoothG) > EFFORT_G && g <= FORCE_G;
    if (!isWeak || atMs - foundAtMs < GAP_MS) return false;
    foundAtMs = atMs;
    return true;
  };
}
