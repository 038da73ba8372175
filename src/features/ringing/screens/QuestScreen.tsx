import { useAtomValue } from "jotai";
import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { sendRingEventAtom } from "#/atoms/ring";
import { QuestRunner } from "#/features/quests/runner/QuestRunner";
import type { RingSession } from "#/models/RingSession";

import { QuestNotices } from "../components/QuestNotices";
import { useCheckpoints } from "../hooks/useCheckpoints";

export function QuestScreen({ session }: { session: RingSession }): ReactNode {
  const send = useAtomValue(sendRingEventAtom);
  const address = { sessionId: session.id, step: session.currentStep };
  useCheckpoints();

  const noteInput = useCallback((): false => {
    send({ type: "input" });
    return false;
  }, [send]);

  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={noteInput}>
      <QuestRunner
        chain={session.alarm.quests}
        index={session.currentStep}
        swap={session.swap}
        stepMs={session.stepMs}
        notices={<QuestNotices />}
        onInput={noteInput}
        onComplete={() => send({ type: "stepCompleted", ...address })}
        onSwap={(reason) => send({ type: "stepSwapped", reason, ...address })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
