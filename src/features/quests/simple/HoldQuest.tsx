import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "#/hooks/useIsCompact";
import type { StepOf } from "#/models/QuestStep";
import { Prompt } from "#/ui/components/Prompt";
import { Quantity } from "#/ui/components/Quantity";
import { Text } from "#/ui/components/Text";

import type { QuestProps } from "../QuestKind";
import { HoldRing } from "./HoldRing";
import { useHold } from "./useHold";

export function HoldQuest(props: QuestProps<StepOf<"simple">>): ReactNode {
  const { t } = useTranslation();
  const seconds = props.step.holdSeconds;
  const [{ phase, secondsLeft }, hold] = useHold(seconds, props);
  const isCompact = useIsCompact();

  return (
    <>
      <View style={styles.words}>
        <Prompt
          title={t(`simple.${phase}.title`)}
          detail={t(`simple.${phase}.detail`)}
        />
        <View style={styles.countdown}>
          <Quantity accessible role="timer">
            <Text variant={isCompact ? "huge" : "giant"} tabular>
              {secondsLeft}
            </Text>
            <Text variant="lead" color="muted" maxFontSizeMultiplier={1.2}>
              {` ${t("simple.unit")}`}
            </Text>
          </Quantity>
        </View>
      </View>
      <HoldRing hold={hold} seconds={seconds} progress={props.progress} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, overflow: "hidden" },
  countdown: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
