import { atom, useAtom, useStore } from "jotai";
import { useLayoutEffect, useState } from "react";
import { withTiming } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import { useDevice } from "#/hooks/useDevice";
import type { StepOf } from "#/models/QuestStep";
import { motion } from "#/ui/tokens";

import type { QuestProps } from "../QuestKind";
import { useDeviceCallback } from "../runner/useDeviceCallback";
import { afterKey, type Drill, type PadKey, startDrill } from "./drill";
import type { Problem } from "./problems";

/** Outlives the step, so that the next one opens with a different problem. */
const lastProblemAtom = atom<Problem | null>(null);

/** Ties a drill to the step's bar, the haptics and the runner. */
export function useDrill({
  step,
  progress,
  onInput,
  onComplete,
}: QuestProps<StepOf<"math">>): [Drill, (key: PadKey) => void] {
  const { feedback } = useDevice();
  const store = useStore();
  // An atom, because React may run a reducer twice, and problems are random.
  const [drillAtom] = useState(() =>
    atom(startDrill(step, store.get(lastProblemAtom))),
  );
  const [drill, setDrill] = useAtom(drillAtom);

  const onChange = useLatestCallback(({ problem, correct, verdict }: Drill) => {
    store.set(lastProblemAtom, problem);
    if (correct === step.problemCount) return onComplete();
    if (verdict) feedback.haptic(verdict === "right" ? "tick" : "failure");
    if (verdict === "right") {
      const done = correct / step.problemCount;
      progress.set(withTiming(done, { duration: motion.calm }));
    }
  });
  useLayoutEffect(() => onChange(drill), [drill, onChange]);

  const press = useDeviceCallback((key: PadKey) => {
    onInput();
    setDrill((current) => afterKey(current, key, step));
  });

  return [drill, press];
}
