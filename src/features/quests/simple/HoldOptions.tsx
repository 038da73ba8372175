import type { ReactNode } from "react";

import { t } from "../../../core/i18n";
import { HOLD_SECONDS, type StepOf } from "../../../models/QuestStep";
import { Stepper } from "../../../ui/components/Stepper";
import type { OptionsProps } from "../QuestKind";

export function HoldOptions({
  step,
  onChange,
}: OptionsProps<StepOf<"simple">>): ReactNode {
  return (
    <Stepper
      label={t("simple.seconds")}
      value={step.holdSeconds}
      range={HOLD_SECONDS}
      onChange={(holdSeconds) => onChange({ ...step, holdSeconds })}
    />
  );
}
