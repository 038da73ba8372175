import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SHAKE_COUNT, type StepOf } from "#/models/QuestStep";
import { Slider } from "#/ui/components/Slider";
import { Stepper } from "#/ui/components/Stepper";

import type { OptionsProps } from "../QuestKind";

/** The slider crosses the range in tens, and the stepper reaches what lies between. */
export function ShakeOptions({
  step,
  onChange,
}: OptionsProps<StepOf<"shake">>): ReactNode {
  const { t } = useTranslation();
  const shakes = {
    label: t("shake.shakes"),
    value: step.shakeCount,
    range: SHAKE_COUNT,
    onChange: (shakeCount: number) => onChange({ ...step, shakeCount }),
  };
  return (
    <>
      <Stepper
        {...shakes}
        fewerLabel={t("shake.fewer")}
        moreLabel={t("shake.more")}
      />
      <View style={styles.row}>
        <Slider {...shakes} step={10} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
