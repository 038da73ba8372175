import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { clockReadingAtom } from "#/atoms/clock";
import { ringSoundAtom, sendRingEventAtom } from "#/atoms/ring";
import { dateText } from "#/core/time/timeText";
import type { RingSession } from "#/models/RingSession";
import { Button } from "#/ui/components/Button";
import { ClockText } from "#/ui/components/ClockText";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { spacing } from "#/ui/tokens";

import { ChainTags } from "../components/ChainTags";
import { Footnote } from "../components/Footnote";
import { Landscape } from "../components/Landscape";
import { VolumeNotice } from "../components/VolumeNotice";
import { lockText } from "../services/volumeLockText";

export function RingingScreen({
  session,
}: {
  session: RingSession;
}): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { local } = useAtomValue(clockReadingAtom);
  const send = useAtomValue(sendRingEventAtom);
  const sound = useAtomValue(ringSoundAtom);
  const { alarm, currentStep, waiting, wentIdle } = session;

  return (
    <>
      <Landscape
        daylight={DAYLIGHT.dawn}
        inSky={
          <>
            <Text variant="lead" centered maxFontSizeMultiplier={1.5}>
              {dateText(local)}
            </Text>
            <ClockText time={local} variant="giant" />
            {alarm.label !== "" && (
              <Text
                role="heading"
                variant="title"
                centered
                maxFontSizeMultiplier={1.25}
              >
                {alarm.label}
              </Text>
            )}
            <ChainTags chain={alarm.quests} stepsDone={currentStep} />
          </>
        }
        footer={
          <>
            <Button
              size="huge"
              label={t("ringing.start")}
              onPress={() => send({ type: "questStarted" })}
            />
            {sound?.locked && (
              <Footnote icon="lock-outline" text={lockText(sound)} />
            )}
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
      <VolumeNotice style={[styles.notice, { top }]} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { position: "absolute", left: 0, right: 0, margin: spacing.base },
});
