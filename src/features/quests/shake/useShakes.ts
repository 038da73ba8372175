import { atom, useStore } from "jotai";
import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { withTiming } from "react-native-reanimated";

import type { MotionSample } from "#/core/device/Motion";
import { useDevice } from "#/hooks/useDevice";
import type { StepOf } from "#/models/QuestStep";
import { motion } from "#/ui/tokens";

import type { QuestProps } from "../QuestKind";
import { isShake } from "./isShake";

/** Outlives the step, so that the swing that ends one doesn't count in the next. */
const lastShakeAtAtom = atom(-Infinity);

/** Counts shakes, and runs the accelerometer only while the step is in sight. */
export function useShakes({
  step: { shakeCount },
  progress,
  onInput,
  onComplete,
}: QuestProps<StepOf<"shake">>): number {
  const { display, feedback, motion: sensor } = useDevice();
  const store = useStore();
  const [shakes, setShakes] = useState(0);
  const [inSight, setInSight] = useState(true);
  useEffect(() => display.onVisibilityChange(setInSight), [display]);

  const onSample = useEffectEvent((sample: MotionSample) => {
    if (!isShake(sample, store.get(lastShakeAtAtom))) return;
    store.set(lastShakeAtAtom, sample.atMs);
    setShakes((counted) => Math.min(counted + 1, shakeCount));
    onInput();
  });
  useLayoutEffect(() => {
    if (inSight) return sensor.onSample((sample) => onSample(sample));
  }, [sensor, inSight]);

  const onCount = useEffectEvent(() => {
    if (shakes === shakeCount) return onComplete();
    if (shakes === 0) return;
    feedback.haptic("tick");
    progress.set(withTiming(shakes / shakeCount, { duration: motion.quick }));
  });
  useLayoutEffect(() => onCount(), [shakes]);

  return shakes;
}
