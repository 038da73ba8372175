import { atom, useSetAtom } from "jotai";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { useDevice } from "#/hooks/useDevice";
import type { QuestStep } from "#/models/QuestStep";

import { kindOf } from "../questKinds";
import { type Drag, dragged } from "./drag";
import type { Grip } from "./Reorder";
import { StepCard } from "./StepCard";
import { StepSlot } from "./StepSlot";

interface Props {
  chain: QuestStep[];
  /** The step whose settings show. */
  openId: string | undefined;
  onOpen(id: string | undefined): void;
  onChange(chain: QuestStep[]): void;
}

/** Memoised, so that opening a sheet or Preview redraws no step. */
export const StepList = memo(Steps);

function Steps({ chain, openId, onOpen, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const [heights] = useState(() => new Map<string, number>());
  const [dragAtom] = useState(() => atom<Drag | null>(null));
  const setDrag = useSetAtom(dragAtom);
  const without = (step: QuestStep): QuestStep[] =>
    chain.filter((other) => other !== step);

  function move(step: QuestStep, to: number): void {
    const others = without(step);
    onChange([...others.slice(0, to), step, ...others.slice(to)]);
    AccessibilityInfo.announceForAccessibility(
      t("builder.moved", { name: kindOf(step).name(), number: to + 1 }),
    );
  }

  function gripOn(step: QuestStep, from: number): Grip {
    const draggedBy = (distance: number): Drag =>
      dragged(
        chain.map(({ id }) => heights.get(id) ?? 0),
        from,
        distance,
      );
    return {
      pickUp() {
        feedback.haptic("tick");
        // Open, it would cover the steps that it passes.
        if (step.id === openId) onOpen(undefined);
      },
      drag: (distance) => setDrag(draggedBy(distance)),
      drop(distance) {
        const { to } = draggedBy(distance);
        setDrag(null);
        if (to !== from) move(step, to);
      },
    };
  }

  return (
    <View>
      {chain.map((step, index) => (
        <StepSlot
          key={step.id}
          index={index}
          dragAtom={dragAtom}
          onHeight={(height) => heights.set(step.id, height)}
        >
          <StepCard
            step={step}
            index={index}
            total={chain.length}
            grip={gripOn(step, index)}
            isOpen={step.id === openId}
            onToggle={() => onOpen(step.id === openId ? undefined : step.id)}
            onChange={(edited) =>
              onChange(chain.map((old) => (old === step ? edited : old)))
            }
            onMove={(to) => move(step, to)}
            onRemove={() => onChange(without(step))}
          />
        </StepSlot>
      ))}
    </View>
  );
}
