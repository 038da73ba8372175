import { atom, useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { lastInputAtAtom } from "#/atoms/ring";
import { SECOND_MS } from "#/core/time/units";
import { Note } from "#/features/quests/components/Note";
import { useCountdown } from "#/features/quests/runner/useCountdown";
import { useDevice } from "#/hooks/useDevice";
import { Appear } from "#/ui/components/Appear";

import { IDLE_LIMIT_MS } from "../services/ringRules";
import {
  isAtFullVolumeAtom,
  QuieterNote,
  useAttemptNote,
  whyQuieterAtom,
} from "./soundNotes";

const IDLE_WARNING_MS = 15 * SECOND_MS;

const idleAtAtom = atom((get) => get(lastInputAtAtom) + IDLE_LIMIT_MS);

/**
 * What the ring has to tell someone who is in the middle of a quest. The most
 * urgent comes first, and the others say less, so that a small phone fits them.
 */
export function QuestNotices({ swapNote }: { swapNote: ReactNode }): ReactNode {
  const secondsToIdle = useCountdown(idleAtAtom, IDLE_WARNING_MS);
  const attempt = useAttemptNote();
  const isIdling = secondsToIdle !== null;
  // A sleeper who is at work keeps the volume that they chose.
  const isLowered = useAtomValue(whyQuieterAtom) === "lowered";

  return (
    <>
      {isIdling && <IdleNotice seconds={secondsToIdle} />}
      {attempt && (
        <Appear rise={0}>
          <Note {...attempt} detail={isIdling ? undefined : attempt.detail} />
        </Appear>
      )}
      {!isIdling && !attempt && !isLowered && <QuieterNote />}
      {!isIdling && swapNote}
    </>
  );
}

function IdleNotice({ seconds }: { seconds: number }): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const isAtFullVolume = useAtomValue(isAtFullVolumeAtom);
  const whyQuieter = useAtomValue(whyQuieterAtom);
  const staysAsItIs =
    isAtFullVolume || whyQuieter === "call" || whyQuieter === "muted";
  useEffect(() => feedback.haptic("failure"), [feedback]);

  return (
    <Appear rise={0}>
      <Note
        tone="warm"
        icon="timer-sand"
        title={t("ringing.idle.title")}
        detail={t(`ringing.idle.${staysAsItIs ? "restart" : "detail"}`, {
          seconds,
        })}
      />
    </Appear>
  );
}
