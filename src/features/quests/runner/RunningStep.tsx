import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useDevice } from "../../../hooks/useDevice";
import type { QuestStep, SwapReason } from "../../../models/QuestStep";
import { spacing } from "../../../ui/tokens";
import { kindOf } from "../questKinds";
import { StepHeader } from "./StepHeader";
import { SwapNote } from "./SwapNote";
import { WayOut } from "./WayOut";

/** The share of the screen that a quest keeps, however much the notices have to say. */
const QUEST_SHARE = 0.675;

export interface RunningStepProps {
  step: QuestStep;
  index: number;
  total: number;
  /** Why this step is hard math instead. */
  swap: SwapReason | null;
  /** The time spent on this step, when it was last counted. */
  stepMs: number;
  /** Shown above the quest, of which they cover nothing. */
  notices?: ReactNode;
  /** Keep it stable, or the number pad renders again. */
  onInput(): void;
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
  onComplete,
  onSwap,
  ...header
}: RunningStepProps): ReactNode {
  const { feedback } = useDevice();
  const minHeight = useSafeAreaFrame().height * QUEST_SHARE;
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
      <ScrollView
        style={styles.noticeArea}
        contentContainerStyle={styles.notices}
      >
        {notices}
        {swap && <SwapNote reason={swap} />}
      </ScrollView>
      <View style={[styles.quest, { minHeight }]}>
        <Quest
          step={step}
          progress={progress}
          onInput={onInput}
          onComplete={() => end("completed")}
          onUnavailable={end}
        />
        {needs && <WayOut stepMs={stepMs} onPress={() => end("gaveUp")} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  noticeArea: { flexGrow: 0, marginTop: spacing.md },
  notices: { gap: spacing.sm },
  quest: { flex: 1 },
});
