import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clockReadingAtom } from "#/atoms/clock";
import { sendRingEventAtom } from "#/atoms/ring";
import { timeText } from "#/core/time/timeText";
import { Note } from "#/features/quests/components/Note";
import { QuestRunner } from "#/features/quests/runner/QuestRunner";
import type { Alarm } from "#/models/Alarm";
import type { RingSession } from "#/models/RingSession";

import { QuestNotices } from "../components/QuestNotices";
import { useCheckpoints } from "../hooks/useCheckpoints";
import { useRingTime } from "../hooks/useTimeText";
import { noteEffortAtom } from "../services/effort";

/** The chain of a ringing alarm, or of one that the sleeper is up for early. */
export function QuestScreen({ session }: { session: RingSession }): ReactNode {
  const send = useAtomValue(sendRingEventAtom);
  const noteEffort = useSetAtom(noteEffortAtom);
  const { local, uses24Hours } = useAtomValue(clockReadingAtom);
  const { id: sessionId, alarm, currentStep: step } = session;
  const isEarly = session.mode === "early";
  useCheckpoints();

  const noteInput = useCallback((): false => {
    send({ type: "input" });
    return false;
  }, [send]);

  function notices(swapNote: ReactNode): ReactNode {
    if (!isEarly) return <QuestNotices swapNote={swapNote} />;
    return (
      <>
        <EarlyNote alarm={alarm} />
        {swapNote}
      </>
    );
  }

  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={noteInput}>
      <QuestRunner
        chain={alarm.quests}
        index={step}
        swap={session.swap}
        stepMs={session.stepMs}
        deaths={session.deaths}
        time={timeText(local, uses24Hours)}
        notices={notices}
        onInput={noteInput}
        onEffort={noteEffort}
        onComplete={() => send({ type: "stepCompleted", sessionId, step })}
        onSwap={(reason) =>
          send({ type: "stepSwapped", reason, sessionId, step })
        }
        onClose={
          isEarly ? () => send({ type: "closed", sessionId }) : undefined
        }
      />
    </View>
  );
}

function EarlyNote({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const time = useRingTime(alarm);
  return (
    <Note tone="quiet" icon="run-fast" title={t("staying.early", { time })} />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
