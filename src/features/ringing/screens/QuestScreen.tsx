import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { RingSession } from "../../../models/RingSession";
import { spacing } from "../../../ui/tokens";
import { QuestRunner } from "../../quests/runner/QuestRunner";
import { sendRingEventAtom } from "../atoms";
import { QuestNotices } from "../components/QuestNotices";

export function QuestScreen({ session }: { session: RingSession }): ReactNode {
  const send = useAtomValue(sendRingEventAtom);
  const { bottom } = useSafeAreaInsets();
  const address = { sessionId: session.id, step: session.currentStep };

  function noteInput(): false {
    send({ type: "input" });
    return false;
  }

  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={noteInput}>
      <QuestRunner
        chain={session.alarm.quests}
        index={session.currentStep}
        onInput={noteInput}
        onComplete={() => send({ type: "stepCompleted", ...address })}
        onSwap={(reason) => send({ type: "stepSwapped", reason, ...address })}
      />
      <View style={[styles.notices, { bottom }]}>
        <QuestNotices />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notices: {
    position: "absolute",
    left: 0,
    right: 0,
    margin: spacing.base,
    pointerEvents: "box-none",
  },
});
