import { type ReactNode, useRef } from "react";
import { useSharedValue } from "react-native-reanimated";

import { useDevice } from "#/hooks/useDevice";
import type { QuestStep, SwapReason } from "#/models/QuestStep";

import { kindOf } from "../questKinds";
import { QuestStage } from "./QuestStage";
import { StepHeader } from "./StepHeader";
import { SwapNote } from "./SwapNote";
import { WayOut } from "./WayOut";

export interface RunningStepProps {
  step: QuestStep;
  index: number;
  total: number;
  /** Why this step is hard math instead. */
  swap: SwapReason | null;
  /** The time spent on this step, when it was last counted. */
  stepMs: number;
  /** Shown beside the quest, of which they cover nothing. */
  notices?: ReactNode;
  /** Keep it stable, or the number pad renders again. */
  onInput(): void;
  onEffort?(): void;
  onComplete(): void;
  onSwap(reason: SwapReason): void;
  /** Only a preview can be closed. */
  onClose?(): void;
}

export function RunningStep({
  step,
  swap,
  stepMs,
  notices,
  onInput,
  onEffort = onInput,
  onComplete,
  onSwap,
  ...header
}: RunningStepProps): ReactNode {
  const { feedback } = useDevice();
  const progress = useSharedValue(0);
  const { Quest, needs } = kindOf(step);

  // A quest ends once. A late camera frame must not finish the math that replaced it.
  const hasEnded = useRef(false);
  function end(outcome: "completed" | SwapReason): void {
    if (hasEnded.current) return;
    hasEnded.current = true;
    if (outcome !== "completed") return onSwap(outcome);
    feedback.haptic("success");
    onComplete();
  }

  return (
    <>
      <StepHeader {...header} progress={progress} />
      <QuestStage
        usesHardware={needs !== undefined}
        notices={
          <>
            {notices}
            {swap && <SwapNote reason={swap} />}
          </>
        }
      >
        <Quest
          step={step}
          progress={progress}
          onInput={onInput}
          onEffort={onEffort}
          onComplete={() => end("completed")}
          onUnavailable={end}
        />
      </QuestStage>
      {needs && <WayOut stepMs={stepMs} onPress={() => end("gaveUp")} />}
    </>
  );
}
