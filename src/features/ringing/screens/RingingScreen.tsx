import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { clockReadingAtom } from "#/atoms/clock";
import { sendRingEventAtom } from "#/atoms/ring";
import { dateText } from "#/core/time/timeText";
import { Note } from "#/features/quests/components/Note";
import type { RingSession } from "#/models/RingSession";
import { Button } from "#/ui/components/Button";
import { ClockText } from "#/ui/components/ClockText";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";

import { ChainTags } from "../components/ChainTags";
import { Landscape } from "../components/Landscape";
import {
  isAtFullVolumeAtom,
  LockNote,
  QuieterNote,
  useAttemptNote,
} from "../components/soundNotes";

export function RingingScreen({
  session,
}: {
  session: RingSession;
}): ReactNode {
  const { t } = useTranslation();
  const { local } = useAtomValue(clockReadingAtom);
  const send = useAtomValue(sendRingEventAtom);
  const isAtFullVolume = useAtomValue(isAtFullVolumeAtom);
  const attempt = useAttemptNote();
  const { alarm, currentStep, waiting, wentIdle } = session;

  return (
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
      notice={attempt && <Note {...attempt} />}
      footer={
        <>
          <Button
            size="huge"
            label={t("ringing.start")}
            onPress={() => send({ type: "questStarted" })}
          />
          <QuieterNote />
          <LockNote />
          {wentIdle && (
            <Note
              tone="quiet"
              icon={isAtFullVolume ? "volume-high" : "sleep"}
              title={t(isAtFullVolume ? "ringing.wentIdle" : "ringing.dozed")}
            />
          )}
          {waiting.length > 0 && (
            <Note
              tone="quiet"
              icon="alarm-multiple"
              title={t("ringing.waiting", { count: waiting.length })}
            />
          )}
        </>
      }
    />
  );
}
