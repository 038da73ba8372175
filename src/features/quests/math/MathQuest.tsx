import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import type { StepOf } from "#/models/QuestStep";
import { Text } from "#/ui/components/Text";

import type { QuestProps } from "../QuestKind";
import { AnswerLine } from "./AnswerLine";
import { HardwareKeys } from "./HardwareKeys";
import { NumberPad } from "./NumberPad";
import { useDrill } from "./useDrill";

/** A brutal problem takes two lines of smaller figures. */
const BRUTAL_SCALE = 0.7;

export function MathQuest(props: QuestProps<StepOf<"math">>): ReactNode {
  const { t } = useTranslation();
  const { difficulty, problemCount: total } = props.step;
  const [drill, press] = useDrill(props);
  const problemSize = useFigureSize(difficulty === "brutal" ? BRUTAL_SCALE : 1);
  const answerSize = useFigureSize(1);

  return (
    <HardwareKeys onKey={press}>
      <View style={styles.board}>
        <Text
          variant="lead"
          color="muted"
          centered
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
        >
          {t("math.score", { correct: drill.correct, total })}
        </Text>
        <Text
          role="heading"
          centered
          aria-live="polite"
          maxFontSizeMultiplier={1}
          style={problemSize}
        >
          {drill.problem.text.replace(" (", "\n(")}
        </Text>
        <AnswerLine drill={drill} size={answerSize} />
      </View>
      <NumberPad onKey={press} />
    </HardwareKeys>
  );
}

/** Figures are as large as the screen allows, whatever the phone's text size. */
function useFigureSize(scale: number): {
  fontSize: number;
  lineHeight: number;
} {
  const { width, height } = useSafeAreaFrame();
  const fontSize = Math.round(scale * Math.min(width / 7, height / 14.5));
  return { fontSize, lineHeight: Math.round(fontSize * 1.15) };
}

const styles = StyleSheet.create({
  board: { flex: 1, maxHeight: 370, justifyContent: "space-evenly" },
});
