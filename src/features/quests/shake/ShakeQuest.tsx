import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { StepOf } from "#/models/QuestStep";
import { ProgressRing } from "#/ui/components/ProgressRing";
import { Prompt } from "#/ui/components/Prompt";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { useRingSize } from "../components/useRingSize";
import type { QuestProps } from "../QuestKind";
import { useShakes } from "./useShakes";

export function ShakeQuest(props: QuestProps<StepOf<"shake">>): ReactNode {
  const { t } = useTranslation();
  const total = props.step.shakeCount;
  const { shakes, isTooWeak } = useShakes(props);
  const [room, setRoom] = useState(Infinity);
  const size = Math.min(useRingSize(), room);
  const figures = { fontSize: size * 0.32, lineHeight: size * 0.34 };

  return (
    <>
      <Prompt
        title={t(isTooWeak ? "shake.harder" : "shake.title")}
        detail={t("shake.detail")}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t("shake.shakes")}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={shakes}
        aria-valuetext={t("shake.score", { shakes, total })}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        style={styles.counter}
      >
        <ProgressRing size={size} progress={props.progress}>
          <Text variant="giant" tabular style={figures}>
            {shakes}
          </Text>
          <Text variant="lead" color="muted" maxFontSizeMultiplier={1.2}>
            {t("shake.outOf", { total })}
          </Text>
        </ProgressRing>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  counter: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    maxHeight: 440,
    marginVertical: spacing.sm,
  },
});
