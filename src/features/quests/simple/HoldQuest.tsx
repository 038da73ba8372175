import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { interpolate, useDerivedValue } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useIsCompact } from "#/hooks/useIsCompact";
import type { StepOf } from "#/models/QuestStep";
import { ProgressRing } from "#/ui/components/ProgressRing";
import { Quantity } from "#/ui/components/Quantity";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";

import { QuestPrompt } from "../components/QuestPrompt";
import { useRingSize } from "../components/useRingSize";
import type { QuestProps } from "../QuestKind";
import { HoldTarget } from "./HoldTarget";
import { useHold } from "./useHold";

/** At rest a sliver of sun shows, which invites the press. */
const FIRST_LIGHT = 0.26;

export function HoldQuest(props: QuestProps<StepOf<"simple">>): ReactNode {
  const { t } = useTranslation();
  const { step, progress } = props;
  const [{ phase, secondsLeft }, hold] = useHold(props);
  const isCompact = useIsCompact();
  const size = useRingSize();
  const { height } = useSafeAreaFrame();
  const marginBottom = interpolate(height, [640, 840], [8, 72], "clamp");
  const daylight = useDerivedValue(() =>
    interpolate(progress.get(), [0, 0.2, 1], [FIRST_LIGHT, DAYLIGHT.dawn, 1]),
  );

  return (
    <>
      <View style={styles.words}>
        <QuestPrompt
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
      {/* Fixed to the bottom, so that no change of words moves it under the thumb. */}
      <View style={[styles.ring, { marginBottom }]}>
        <HoldTarget hold={hold} seconds={step.holdSeconds} size={size}>
          <ProgressRing size={size} progress={progress}>
            <Sky
              progress={daylight}
              sunSize={size / 3}
              ground="card"
              groundHeight={size / 5}
            />
          </ProgressRing>
        </HoldTarget>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, overflow: "hidden" },
  countdown: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  ring: { alignItems: "center" },
});
