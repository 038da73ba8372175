import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "#/hooks/useDevice";
import type { QuestStep, SwapReason } from "#/models/QuestStep";
import { Overlay } from "#/ui/components/Overlay";

import { QuestRunner } from "../runner/QuestRunner";

interface Props {
  chain: QuestStep[];
  onFinish(takenMs: number): void;
  onClose(): void;
}

/** A preview has no idle limit. */
function ignoreInput(): void {}

/** The real runner without a ring session, so nothing sounds and nothing is stored. */
export function ChainPreview({ chain, onFinish, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [startedAt] = useState(() => clock.monotonic());
  const [index, setIndex] = useState(0);
  const [swap, setSwap] = useState<SwapReason | null>(null);

  function completeStep(): void {
    if (index === chain.length - 1) {
      return onFinish(clock.monotonic() - startedAt);
    }
    setIndex(index + 1);
    setSwap(null);
  }

  return (
    <Overlay title={t("quests.preview")} onClose={onClose}>
      <QuestRunner
        chain={chain}
        index={index}
        swap={swap}
        stepMs={0}
        onInput={ignoreInput}
        onComplete={completeStep}
        onSwap={setSwap}
        onClose={onClose}
      />
    </Overlay>
  );
}
