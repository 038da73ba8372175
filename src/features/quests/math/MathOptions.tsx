import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DIFFICULTIES, PROBLEM_COUNT, type StepOf } from "#/models/QuestStep";
import { Segments } from "#/ui/components/Segments";
import { Stepper } from "#/ui/components/Stepper";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import type { OptionsProps } from "../QuestKind";
import { sampleProblem } from "./problems";

export function MathOptions({
  step,
  onChange,
}: OptionsProps<StepOf<"math">>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Segments
        label={t("math.difficulty")}
        values={DIFFICULTIES}
        chosen={step.difficulty}
        nameOf={(difficulty) => t(`math.difficulties.${difficulty}`)}
        onChange={(difficulty) => onChange({ ...step, difficulty })}
      />
      <Text
        variant="caption"
        color="muted"
        centered
        aria-live="polite"
        style={styles.sample}
      >
        {t("math.sample", { problem: sampleProblem(step.difficulty).text })}
      </Text>
      <Stepper
        label={t("math.problems")}
        value={step.problemCount}
        fewerLabel={t("math.fewer")}
        moreLabel={t("math.more")}
        range={PROBLEM_COUNT}
        onChange={(problemCount) => onChange({ ...step, problemCount })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sample: { marginTop: spacing.sm },
});
