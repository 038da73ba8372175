import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { Easing, ReduceMotion, withTiming } from "react-native-reanimated";

import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";
import type { StepOf } from "#/models/QuestStep";
import { motion } from "#/ui/tokens";

import type { QuestProps } from "../QuestKind";
import { createHold, type Hold, type HoldStatus } from "./hold";

/** Ties a hold to the ring's animation, the haptics and the runner. */
export function useHold({
  step: { holdSeconds },
  progress,
  onInput,
  onComplete,
}: QuestProps<StepOf<"simple">>): [HoldStatus, Hold] {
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

  const onStatus = useEffectEvent(() => {
    if (phase === "finished") return onComplete();
    if (phase === "ready" || phase === "broken") return;
    feedback.haptic("tick");
    onInput();
  });
  useLayoutEffect(() => onStatus(), [phase, secondsLeft]);

  return [status, hold];
}
