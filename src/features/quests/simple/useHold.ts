import { useEffect, useLayoutEffect, useState } from "react";
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  withTiming,
} from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";
import { motion } from "#/ui/tokens";

import { createHold, type Hold, type HoldStatus } from "./hold";

interface Listeners {
  progress: SharedValue<number>;
  onInput?(): void;
  onComplete(): void;
}

/** Ties a hold to the ring's animation, the haptics and whoever asked for it. */
export function useHold(
  holdSeconds: number,
  { progress, onInput, onComplete }: Listeners,
): [HoldStatus, Hold] {
  const { clock, display, feedback } = useDevice();
  const [status, setStatus] = useState<HoldStatus>({
    phase: "ready",
    secondsLeft: holdSeconds,
  });
  const [hold] = useState(() => createHold(holdSeconds, clock, setStatus));
  const { phase, secondsLeft } = status;

  useEffect(
    () => display.onVisibilityChange((visible) => visible || hold.interrupt()),
    [display, hold],
  );
  useEffect(() => hold.interrupt, [hold]);

  useEffect(() => {
    if (phase === "broken") {
      progress.set(withTiming(0, { duration: motion.calm }));
    } else if (phase === "holding" || phase === "waiting") {
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: holdSeconds * SECOND_MS,
          easing: Easing.linear,
          // A ring that jumped to full would tell the sleeper to let go.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [phase, holdSeconds, progress]);

  const onStatus = useLatestCallback(() => {
    if (phase === "finished") return onComplete();
    if (phase === "ready" || phase === "broken") return;
    feedback.haptic("tick");
    onInput?.();
  });
  useLayoutEffect(() => onStatus(), [onStatus, phase, secondsLeft]);

  return [status, hold];
}
