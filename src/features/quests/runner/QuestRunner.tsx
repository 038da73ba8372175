import { useStore } from "jotai";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { savedCodesAtom, savedThingsAtom } from "#/atoms/saved";
import { useDevice } from "#/hooks/useDevice";
import type { QuestStep } from "#/models/QuestStep";

import { NightPage } from "../components/NightPage";
import { RunningStep, type RunningStepProps } from "./RunningStep";
import { hardMathFor, obstacleTo } from "./swap";

interface Props extends Omit<RunningStepProps, "step" | "total"> {
  chain: QuestStep[];
}

/** Shows one step of a chain. Whoever mounts it keeps the place in the chain. */
export function QuestRunner({ chain, ...props }: Props): ReactNode {
  const step = chain[props.index];

  return (
    <NightPage>
      {step && (
        <StepOrHardMath
          key={props.index}
          {...props}
          step={step}
          total={chain.length}
        />
      )}
    </NightPage>
  );
}

/** A step that cannot begin is swapped in its first render, so it never shows. */
function StepOrHardMath({ step, ...props }: RunningStepProps): ReactNode {
  const device = useDevice();
  const store = useStore();
  const [obstacle] = useState(() =>
    obstacleTo(
      step,
      store.get(savedCodesAtom),
      store.get(savedThingsAtom),
      device,
    ),
  );
  const reportSwap = useLatestCallback(props.onSwap);
  useEffect(() => {
    if (obstacle) reportSwap(obstacle);
  }, [obstacle, reportSwap]);

  const swap = props.swap ?? obstacle;
  const shown = useMemo(
    () => (swap ? hardMathFor(step, swap) : step),
    [step, swap],
  );
  return <RunningStep key={swap} {...props} step={shown} swap={swap} />;
}
