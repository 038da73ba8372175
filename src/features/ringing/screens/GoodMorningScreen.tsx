import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { nextRingAtom } from "#/atoms/alarms";
import { nextCheckAtAtom, sendRingEventAtom } from "#/atoms/ring";
import { durationText } from "#/core/time/timeText";
import { Note } from "#/features/quests/components/Note";
import { QuestIcons } from "#/features/quests/components/QuestIcons";
import { useIsCompact } from "#/hooks/useIsCompact";
import type { RingSession } from "#/models/RingSession";
import { Button } from "#/ui/components/Button";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { spacing } from "#/ui/tokens";

import { Landscape } from "../components/Landscape";
import { useDayAndTime, useTimeText } from "../hooks/useTimeText";

export function GoodMorningScreen({
  session,
}: {
  session: RingSession;
}): ReactNode {
  const { t } = useTranslation();
  const send = useAtomValue(sendRingEventAtom);
  const nextRing = useAtomValue(nextRingAtom);
  const isCompact = useIsCompact();
  const checkAt = useAtomValue(nextCheckAtAtom);
  const time = useTimeText(
    Date.parse(session.completedAt ?? session.startedAt),
  );

  return (
    <Landscape
      daylight={DAYLIGHT.day}
      sunSize={144}
      sunRoom={1.5}
      inSky={
        <>
          <Text
            role="heading"
            variant={isCompact ? "headline" : "display"}
            centered
          >
            {t("ringing.morning.title")}
          </Text>
          <Text variant="lead" centered maxFontSizeMultiplier={1.4}>
            {t("ringing.morning.upAt", { time })}
          </Text>
        </>
      }
      onGround={
        <View style={styles.summary}>
          <View>
            <Text color="muted" centered maxFontSizeMultiplier={1.4}>
              {t("ringing.morning.taken")}
            </Text>
            <Text variant="figure" centered>
              {durationText(session.ringMs)}
            </Text>
          </View>
          <QuestIcons chain={session.alarm.quests} />
          {nextRing !== null && <NextAlarm atMillis={nextRing} />}
        </View>
      }
      footer={
        <>
          {checkAt !== null && <NextCheck atMillis={checkAt} />}
          <Button
            size="large"
            label={t("common.done")}
            onPress={() => send({ type: "closed", sessionId: session.id })}
          />
        </>
      }
    />
  );
}

function NextCheck({ atMillis }: { atMillis: number }): ReactNode {
  const { t } = useTranslation();
  const time = useTimeText(atMillis);
  return (
    <Note
      tone="calm"
      icon="eye-check-outline"
      title={t("staying.check.dueAt", { time })}
      detail={t("staying.check.cost")}
    />
  );
}

function NextAlarm({ atMillis }: { atMillis: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.4}>
      {t("ringing.morning.next", { when: useDayAndTime(atMillis) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
