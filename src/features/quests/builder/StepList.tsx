import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import Sortable from "react-native-sortables";

import { t } from "../../../core/i18n";
import { useDevice } from "../../../hooks/useDevice";
import type { QuestStep } from "../../../models/QuestStep";
import { motion } from "../../../ui/tokens";
import { kindOf } from "../questKinds";
import { StepCard } from "./StepCard";

interface Props {
  chain: QuestStep[];
  /** The step whose settings show. */
  openId: string | undefined;
  onOpen(id: string | undefined): void;
  onChange(chain: QuestStep[]): void;
}

export function StepList({
  chain,
  openId,
  onOpen,
  onChange,
}: Props): ReactNode {
  const { feedback } = useDevice();
  const without = (step: QuestStep): QuestStep[] =>
    chain.filter((other) => other !== step);

  function move(step: QuestStep, to: number): void {
    const others = without(step);
    onChange([...others.slice(0, to), step, ...others.slice(to)]);
    AccessibilityInfo.announceForAccessibility(
      t("builder.moved", { name: kindOf(step).name, number: to + 1 }),
    );
  }

  function pickUp(id: string): void {
    feedback.haptic("tick");
    // Open, it would cover the steps that it passes.
    if (id === openId) onOpen(undefined);
  }

  return (
    <Sortable.Grid
      data={chain}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      activationAnimationDuration={motion.quick}
      dropAnimationDuration={motion.quick}
      itemEntering={null}
      itemExiting={null}
      onDragStart={({ key }) => pickUp(key)}
      onDragEnd={({ data }) => onChange(data)}
      renderItem={({ item: step, index }) => (
        <StepCard
          step={step}
          index={index}
          total={chain.length}
          isOpen={step.id === openId}
          onToggle={() => onOpen(step.id === openId ? undefined : step.id)}
          onChange={(edited) =>
            onChange(chain.map((old) => (old === step ? edited : old)))
          }
          onMove={(to) => move(step, to)}
          onRemove={() => onChange(without(step))}
        />
      )}
    />
  );
}
