import { useRef, useState } from "react";
import { withTiming } from "react-native-reanimated";

import { useDevice } from "#/hooks/useDevice";
import type { StepOf } from "#/models/QuestStep";
import { motion } from "#/ui/tokens";

import type { CameraQuestProps } from "../camera/CameraQuestProps";
import {
  afterFrame,
  FRAMES_TO_MATCH,
  NOT_SEEN,
  type Sighting,
} from "./sighting";

/** Ties each frame's confidence to the step's bar, the haptics and the runner. */
export function useSighting({
  progress,
  onInput,
  onComplete,
}: CameraQuestProps<StepOf<"object">>): [
  Sighting,
  (confidence: number) => void,
] {
  const { feedback } = useDevice();
  const [shown, setShown] = useState(NOT_SEEN);
  // Two frames can arrive between renders, and both must count.
  const latest = useRef(NOT_SEEN);

  function seeFrame(confidence: number): void {
    if (latest.current.streak === FRAMES_TO_MATCH) return;
    latest.current = afterFrame(latest.current, confidence);
    setShown(latest.current);

    const { streak } = latest.current;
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
