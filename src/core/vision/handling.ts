import type { MotionSample } from "#/core/device/Motion";
import { SECOND_MS } from "#/core/time/units";

type Vector = Pick<MotionSample, "x" | "y" | "z">;

/** Averaging over this long flattens the phone's own vibration, but not a stride. */
const STRIDE_SMOOTHING_MS = 80;
/** Averaging over this long leaves only gravity. */
const GRAVITY_SMOOTHING_MS = 500;

/** More than a sensor's bias or a mattress gives, and less than a walk. */
const CARRIED_G = 0.15;

/** With less of gravity along its screen, a phone points at the floor or the ceiling. */
const MIN_LEAN_G = 0.4;
/** In quarter turns. Over a half, so that a phone held at 45° does not flip to and fro. */
const TURNING_POINT = 0.6;

function smoother(timeConstantMs: number): (sample: MotionSample) => Vector {
  let mean: MotionSample | undefined;
  return (sample) => {
    const last = mean ?? sample;
    const weight = 1 - Math.exp((last.atMs - sample.atMs) / timeConstantMs);
    const blend = (axis: keyof Vector): number =>
      last[axis] + weight * (sample[axis] - last[axis]);
    mean = { ...sample, x: blend("x"), y: blend("y"), z: blend("z") };
    return mean;
  };
}

/** Takes every sample, and says yes once a second while the phone bobs or swings. */
export function carryingDetector(): (sample: MotionSample) => boolean {
  const forceAt = smoother(STRIDE_SMOOTHING_MS);
  const gravityAt = smoother(GRAVITY_SMOOTHING_MS);
  let quietUntil: number | undefined;

  return (sample) => {
    const [force, gravity] = [forceAt(sample), gravityAt(sample)];
    const length = Math.hypot(gravity.x, gravity.y, gravity.z);
    const push = Math.hypot(
      force.x - gravity.x / length,
      force.y - gravity.y / length,
      force.z - gravity.z / length,
    );
    // The averages start from one sample, which may be the peak of a buzz.
    quietUntil ??= sample.atMs + SECOND_MS;
    const isCarried = push > CARRIED_G && sample.atMs >= quietUntil;
    if (isCarried) quietUntil = sample.atMs + SECOND_MS;
    return isCarried;
  };
}

/** Takes every sample, and gives the phone's own quarter turns clockwise, 0 to 3. */
export function uprightDetector(): (sample: MotionSample) => number {
  const gravityAt = smoother(GRAVITY_SMOOTHING_MS);
  let quarterTurns = 0;

  return (sample) => {
    const { x, y } = gravityAt(sample);
    const exact = (Math.atan2(-x, y) / (Math.PI / 2) + 4) % 4;
    const apart = Math.abs(exact - quarterTurns);
    const hasTurned = Math.min(apart, 4 - apart) > TURNING_POINT;
    if (hasTurned && Math.hypot(x, y) >= MIN_LEAN_G)
      quarterTurns = Math.round(exact) % 4;
    return quarterTurns;
  };
}
