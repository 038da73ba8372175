import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { clockReadingAtom } from "#/atoms/clock";
import { sendRingEventAtom } from "#/atoms/ring";
import { journalAtom } from "#/atoms/saved";
import { lastEntry } from "#/core/scheduling/journal";
import { dateText } from "#/core/time/timeText";
import { Note } from "#/features/quests/components/Note";
import { hardMathFor } from "#/features/quests/runner/swap";
import type { Alarm } from "#/models/Alarm";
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
  const { alarm, currentStep, swap, waiting, wentIdle } = session;
  const chain = alarm.quests.map((step, index) =>
    swap && index === currentStep ? hardMathFor(step, swap) : step,
  );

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
          <ChainTags chain={chain} stepsDone={currentStep} />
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
          <FailedCheckNote alarm={alarm} />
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

/** Says why an alarm that was answered is ringing again. */
function FailedCheckNote({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const last = lastEntry(useAtomValue(journalAtom), alarm);
  // A ring shows before the journal has it, so the last entry may be yesterday's.
  const isThisRing = last?.local === alarm.nextLocal;
  if (!isThisRing || last?.checks?.at(-1) !== "failed") return null;
  return (
    <Note
      tone="quiet"
      icon="eye-check-outline"
      title={t("ringing.failedCheck")}
    />
  );
}
