import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { checkEndsAtAtom, sendRingEventAtom } from "#/atoms/ring";
import { stopwatchText } from "#/core/time/timeText";
import { SECOND_MS } from "#/core/time/units";
import { NightPage } from "#/features/quests/components/NightPage";
import { useCountdown } from "#/features/quests/runner/useCountdown";
import { HoldRing } from "#/features/quests/simple/HoldRing";
import { useHold } from "#/features/quests/simple/useHold";
import { useDevice } from "#/hooks/useDevice";
import { useIsCompact } from "#/hooks/useIsCompact";
import { Prompt } from "#/ui/components/Prompt";
import { Text } from "#/ui/components/Text";

const CHECK_HOLD_SECONDS = 3;

/** "Still up?" The phone keeps its deadline, and rings again by itself. */
export function CheckScreen(): ReactNode {
  const { feedback } = useDevice();
  const send = useAtomValue(sendRingEventAtom);
  // A hold ends once. If the phone did not hear of it, there is a fresh one.
  const [holds, setHolds] = useState(0);

  function pass(): void {
    feedback.haptic("success");
    setHolds(holds + 1);
    send({ type: "checkPassed" });
  }

  return (
    <NightPage>
      <Check key={holds} onComplete={pass} />
    </NightPage>
  );
}

function Check({ onComplete }: { onComplete(): void }): ReactNode {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const [{ phase }, hold] = useHold(CHECK_HOLD_SECONDS, {
    progress,
    onComplete,
  });
  // Switch access and screen readers have to be told when to confirm.
  const isGuided = phase === "waiting" || phase === "confirming";

  return (
    <>
      <View style={[styles.words, !useIsCompact() && styles.lowered]}>
        <Prompt
          title={t(isGuided ? `simple.${phase}.title` : "staying.check.title")}
          detail={t(
            phase === "ready"
              ? "staying.check.detail"
              : `simple.${phase}.detail`,
          )}
        />
        <TimeLeft />
      </View>
      <HoldRing hold={hold} seconds={CHECK_HOLD_SECONDS} progress={progress} />
    </>
  );
}

function TimeLeft(): ReactNode {
  const { t } = useTranslation();
  const seconds = useCountdown(checkEndsAtAtom);
  return (
    <View accessible role="timer" style={styles.timeLeft}>
      <Text color="muted" centered maxFontSizeMultiplier={1.4}>
        {t("staying.check.ringsAgainIn")}
      </Text>
      <Text variant="huge" centered tabular style={styles.figures}>
        {stopwatchText((seconds ?? 0) * SECOND_MS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, overflow: "hidden" },
  lowered: { paddingTop: 48 },
  timeLeft: { flexGrow: 1, justifyContent: "center" },
  figures: { fontSize: 72, lineHeight: 80 },
});
