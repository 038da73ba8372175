import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HOLD_SECONDS, type StepOf } from "#/models/QuestStep";
import { Stepper } from "#/ui/components/Stepper";

import type { OptionsProps } from "../QuestKind";

export function HoldOptions({
  step,
  onChange,
}: OptionsProps<StepOf<"simple">>): ReactNode {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t("simple.seconds")}
      value={step.holdSeconds}
      fewerLabel={t("simple.fewer")}
      moreLabel={t("simple.more")}
      range={HOLD_SECONDS}
      onChange={(holdSeconds) => onChange({ ...step, holdSeconds })}
    />
  );
}
