import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { clockReadingAtom } from "../../../atoms/clock";
import { t } from "../../../core/i18n";
import { dateText } from "../../../core/time/timeText";
import type { RingSession } from "../../../models/RingSession";
import { Button } from "../../../ui/components/Button";
import { ClockText } from "../../../ui/components/ClockText";
import { Text } from "../../../ui/components/Text";
import { DAYLIGHT } from "../../../ui/sky/daylight";
import { spacing } from "../../../ui/tokens";
import { sendRingEventAtom } from "../atoms";
import { ChainTags } from "../components/ChainTags";
import { Footnote } from "../components/Footnote";
import { Landscape } from "../components/Landscape";

export function RingingScreen({
  session,
}: {
  session: RingSession;
}): ReactNode {
  const { local } = useAtomValue(clockReadingAtom);
  const send = useAtomValue(sendRingEventAtom);
  const { alarm, currentStep, waiting, wentIdle } = session;

  return (
    <Landscape
      daylight={DAYLIGHT.dawn}
      sunSize={184}
      sunRoom={0.9}
      inSky={
        <>
          <Text variant="lead" centered>
            {dateText(local)}
          </Text>
          <ClockText time={local} variant="giant" />
          {alarm.label !== "" && (
            <Text role="heading" variant="title" centered>
              {alarm.label}
            </Text>
          )}
          <ChainTags chain={alarm.quests} stepsDone={currentStep} />
        </>
      }
      onGround={<View style={styles.ground} />}
      footer={
        <>
          <Button
            size="huge"
            label={t("ringing.start")}
            onPress={() => send({ type: "questStarted" })}
          />
          {wentIdle && (
            <Footnote icon="volume-high" text={t("ringing.wentIdle")} />
          )}
          {waiting.length > 0 && (
            <Footnote
              icon="alarm-multiple"
              text={t("ringing.waiting", { count: waiting.length })}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  ground: { height: spacing.xl },
});
