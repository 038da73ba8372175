import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDevice } from "../../../hooks/useDevice";
import type { QuestStep, SwapReason } from "../../../models/QuestStep";
import { DAYLIGHT } from "../../../ui/sky/daylight";
import { SkyWash } from "../../../ui/sky/SkyWash";
import { spacing } from "../../../ui/tokens";
import { kindOf } from "../questKinds";
import { StepHeader } from "./StepHeader";

interface Props {
  chain: QuestStep[];
  index: number;
  onInput(): void;
  onComplete(): void;
  onSwap(reason: SwapReason): void;
}

/** Shows one step of a chain. Whoever mounts it keeps the place in the chain. */
export function QuestRunner(props: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const step = props.chain[props.index];

  return (
    <View style={styles.runner}>
      <SkyWash progress={DAYLIGHT.night} />
      <View style={[styles.content, { marginTop: top, marginBottom: bottom }]}>
        {step && <RunningStep key={props.index} step={step} {...props} />}
      </View>
    </View>
  );
}

function RunningStep({
  step,
  chain,
  index,
  onInput,
  onComplete,
  onSwap,
}: Props & { step: QuestStep }): ReactNode {
  const { feedback } = useDevice();
  const progress = useSharedValue(0);
  const { Quest } = kindOf(step);
  return (
    <>
      <StepHeader index={index} total={chain.length} progress={progress} />
      <Quest
        step={step}
        progress={progress}
        onInput={onInput}
        onComplete={() => {
          feedback.haptic("success");
          onComplete();
        }}
        onUnavailable={onSwap}
      />
    </>
  );
}

const styles = StyleSheet.create({
  runner: { flex: 1 },
  content: { flex: 1, padding: spacing.base },
});
