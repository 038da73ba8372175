import { atom, useStore } from "jotai";
import { useEffect, useLayoutEffect, useState } from "react";
import { withTiming } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import type { MotionSample } from "#/core/device/Motion";
import { SECOND_MS } from "#/core/time/units";
import { useDelay } from "#/hooks/useDelay";
import { useDevice } from "#/hooks/useDevice";
import type { StepOf } from "#/models/QuestStep";
import { motion } from "#/ui/tokens";

import type { QuestProps } from "../QuestKind";
import { useDeviceCallback } from "../runner/useDeviceCallback";
import { isShake, weakSwingFinder } from "./swings";

// A hard shake is a weak one on its way up, and again on its way down.
const RISE_MS = 250;
const FALL_MS = SECOND_MS;

interface Shakes {
  shakes: number;
  /** The sleeper is shaking, but not hard enough. */
  isTooWeak: boolean;
}

/** Outlives the step, so that the swing that ends one doesn't count in the next. */
const lastShakeAtAtom = atom(-Infinity);

/** Counts shakes, and runs the accelerometer only while the step is in sight. */
export function useShakes({
  step: { shakeCount },
  progress,
  onInput,
  onEffort,
  onComplete,
}: QuestProps<StepOf<"shake">>): Shakes {
  const { clock, display, feedback, motion: sensor } = useDevice();
  const store = useStore();
  const [shakes, setShakes] = useState(0);
  const [swing, setSwing] = useState<"hard" | "rising" | "weak">("hard");
  const [isWeakSwing] = useState(() => weakSwingFinder(clock.monotonic()));
  const [inSight, setInSight] = useState(true);
  useEffect(() => display.onVisibilityChange(setInSight), [display]);
  useDelay(
    RISE_MS,
    () => setSwing((last) => (last === "rising" ? "weak" : last)),
    swing,
  );

  const onSample = useDeviceCallback((sample: MotionSample) => {
    const lastShakeAt = store.get(lastShakeAtAtom);
    const isWeak = isWeakSwing(sample);
    if (isShake(sample, lastShakeAt)) {
      store.set(lastShakeAtAtom, sample.atMs);
      setShakes((counted) => Math.min(counted + 1, shakeCount));
      setSwing("hard");
      onInput();
    } else if (isWeak && sample.atMs - lastShakeAt >= FALL_MS) {
      setSwing((last) => (last === "hard" ? "rising" : last));
      onEffort();
    }
  });
  useLayoutEffect(() => {
    if (inSight) return sensor.onSample(onSample);
  }, [sensor, inSight, onSample]);

  const onCount = useLatestCallback(() => {
    if (shakes === shakeCount) return onComplete();
    if (shakes === 0) return;
    feedback.haptic("tick");
    progress.set(withTiming(shakes / shakeCount, { duration: motion.quick }));
  });
  useLayoutEffect(() => onCount(), [onCount, shakes]);

  return { shakes, isTooWeak: swing === "weak" };
}
