import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSharedValue } from "react-native-reanimated";

import { useDevice } from "#/hooks/useDevice";
import type { QuestStep, SwapReason } from "#/models/QuestStep";

import { Note } from "../components/Note";
import { kindOf } from "../questKinds";
import { FaultBoundary } from "./FaultBoundary";
import { QuestStage } from "./QuestStage";
import { StepHeader } from "./StepHeader";
import { DEATHS_TO_WAY_OUT, WAY_OUT_AFTER_MS } from "./swap";
import { WayOut, WayOutFirst } from "./WayOut";

export interface RunningStepProps {
  step: QuestStep;
  index: number;
  total: number;
  /** Why this step is hard math instead. */
  swap: SwapReason | null;
  /** The time spent on this step, when it was last counted. */
  stepMs: number;
  /** How often the app has died with this step open. */
  deaths?: number;
  /** The time of day, for the header. A preview has none. */
  time?: string;
  /** Shown beside the quest, of which they cover nothing. They place its swap note. */
  notices?(swapNote: ReactNode): ReactNode;
  /** Keep it stable, or the number pad renders again. */
  onInput(): void;
  onEffort?(): void;
  onComplete(): void;
  onSwap(reason: SwapReason): void;
  /** Only a chain without sound can be closed. */
  onClose?(): void;
}

export function RunningStep({
  step,
  swap,
  stepMs,
  deaths = 0,
  notices = (swapNote) => swapNote,
  onInput,
  onEffort = onInput,
  onComplete,
  onSwap,
  ...header
}: RunningStepProps): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const progress = useSharedValue(0);
  const { Quest, name, needs } = kindOf(step);
  // More math is no way round math, and could be less of it.
  const keepsDying = deaths >= DEATHS_TO_WAY_OUT && step.type !== "math";
  const [isOpen, setIsOpen] = useState(!keepsDying);

  // A quest ends once. A late camera frame must not finish the math that replaced it.
  const hasEnded = useRef(false);
  function end(outcome: "completed" | SwapReason): void {
    if (hasEnded.current) return;
    hasEnded.current = true;
    if (outcome !== "completed") return onSwap(outcome);
    feedback.haptic("success");
    onComplete();
  }
  const giveUp = (): void => end("gaveUp");

  let quest = (
    <Quest
      step={step}
      progress={progress}
      onInput={onInput}
      onEffort={onEffort}
      onComplete={() => end("completed")}
      onUnavailable={end}
    />
  );
  if (!isOpen) {
    quest = <WayOutFirst onTry={() => setIsOpen(true)} onPress={giveUp} />;
  } else if (!swap) {
    // Hard math has nothing to swap to, so its faults go on to the next boundary.
    quest = (
      <FaultBoundary name="A quest" onFault={() => end("questFailed")}>
        {quest}
      </FaultBoundary>
    );
  }

  return (
    <>
      <StepHeader {...header} name={name()} progress={progress} />
      <QuestStage
        usesHardware={isOpen && needs !== undefined}
        notices={
          <FaultBoundary name="A quest's notices">
            {notices(
              swap && (
                <Note
                  tone="calm"
                  icon="swap-horizontal"
                  title={t(`quests.swap.${swap}`)}
                />
              ),
            )}
          </FaultBoundary>
        }
      >
        {quest}
      </QuestStage>
      {isOpen && needs && (
        <WayOut
          stepMs={keepsDying ? WAY_OUT_AFTER_MS : stepMs}
          onPress={giveUp}
        />
      )}
    </>
  );
}
