import { useRef, useState } from "react";
import { withTiming } from "react-native-reanimated";

import { FRAMES_TO_MATCH, streakAfter } from "#/core/vision/confidence";
import { useDevice } from "#/hooks/useDevice";
import type { StepOf } from "#/models/QuestStep";
import { motion } from "#/ui/tokens";

import type { QuestProps } from "../QuestKind";

interface Sighting {
  /** Of the latest frame. */
  confidence: number;
  /** How many frames in a row have matched. */
  streak: number;
}

const NOT_SEEN: Sighting = { confidence: 0, streak: 0 };

export interface SightingProps extends Pick<
  QuestProps<StepOf<"object">>,
  "progress" | "onComplete"
> {
  onInput?(): void;
}

/** Ties each frame's confidence to the step's bar, the haptics and the runner. */
export function useSighting({
  progress,
  onInput,
  onComplete,
}: SightingProps): [Sighting, (confidence: number) => void] {
  const { feedback } = useDevice();
  const [shown, setShown] = useState(NOT_SEEN);
  // Two frames can arrive between renders, and both must count.
  const latestStreak = useRef(0);

  function seeFrame(confidence: number): void {
    if (latestStreak.current === FRAMES_TO_MATCH) return;
    const streak = streakAfter(latestStreak.current, confidence);
    latestStreak.current = streak;
    setShown({ confidence, streak });

    progress.set(
      withTiming(streak / FRAMES_TO_MATCH, { duration: motion.calm }),
    );
    if (streak === FRAMES_TO_MATCH) onComplete();
    else if (streak > 0) {
      feedback.haptic("tick");
      onInput?.();
    }
  }

  return [shown, seeFrame];
}
