import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { nextRingAtom } from "#/atoms/alarms";
import { uses24HoursAtom } from "#/atoms/clock";
import { sendRingEventAtom } from "#/atoms/ring";
import { durationText, timeText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";
import { QuestIcons } from "#/features/quests/components/QuestIcons";
import { useDayAndTime } from "#/hooks/useDayAndTime";
import { useDevice } from "#/hooks/useDevice";
import { useIsCompact } from "#/hooks/useIsCompact";
import type { RingSession } from "#/models/RingSession";
import { Button } from "#/ui/components/Button";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { spacing } from "#/ui/tokens";

import { Landscape } from "../components/Landscape";

export function GoodMorningScreen({
  session,
}: {
  session: RingSession;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const send = useAtomValue(sendRingEventAtom);
  const nextRing = useAtomValue(nextRingAtom);
  const isCompact = useIsCompact();
  const upAt = localTime(
    Date.parse(session.completedAt ?? session.startedAt),
    clock,
  );
  const time = timeText(upAt, useAtomValue(uses24HoursAtom));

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
        <Button
          size="large"
          label={t("common.done")}
          onPress={() => send({ type: "closed", sessionId: session.id })}
        />
      }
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
