import { atom, useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { grantsAtom } from "#/atoms/permissions";
import { ringSoundAtom } from "#/atoms/ring";
import { SECOND_MS } from "#/core/time/units";
import { Note, type NoteProps } from "#/features/quests/components/Note";
import { useDelay } from "#/hooks/useDelay";
import { VOLUME } from "#/models/Alarm";

import { ATTEMPTS_TO_FULL_VOLUME } from "../services/ringRules";

const ATTEMPT_SHOWN_MS = 4 * SECOND_MS;

const QUIETER_ICONS = {
  muted: "volume-off",
  call: "phone-in-talk-outline",
  quest: "volume-low",
  gentleStart: "trending-up",
  lowered: "volume-minus",
} as const;

/** Why less is heard than the ring's level. While there is a reason, no screen states a level. */
export const whyQuieterAtom = atom((get) => {
  const sound = get(ringSoundAtom);
  if (!sound || sound.level === 0) return null;
  if (!get(grantsAtom).doNotDisturb) return "muted";
  return sound.softened ?? (sound.loweredTo === null ? null : "lowered");
});

export const isAtFullVolumeAtom = atom(
  (get) => get(ringSoundAtom)?.level === VOLUME.max && !get(whyQuieterAtom),
);

export function QuieterNote(): ReactNode {
  const { t } = useTranslation();
  const reason = useAtomValue(whyQuieterAtom);
  return (
    reason && (
      <Note
        tone="quiet"
        icon={QUIETER_ICONS[reason]}
        title={t(`ringing.quieter.${reason}`)}
      />
    )
  );
}

/** Where the lock holds the volume. */
export function LockNote(): ReactNode {
  const { t } = useTranslation();
  const sound = useAtomValue(ringSoundAtom);
  const isQuieter = useAtomValue(whyQuieterAtom) !== null;
  if (!sound?.locked) return null;

  const { level, attempts: count } = sound;
  function title(): string {
    if (level === 0) return t("ringing.lock.vibrationOnly");
    if (isQuieter) return t("ringing.lock.on");
    return count < ATTEMPTS_TO_FULL_VOLUME
      ? t("ringing.lock.held", { level })
      : t("ringing.lock.heldAfterTries", { level, count });
  }
  return <Note tone="quiet" icon="lock-outline" title={title()} />;
}

/** For a moment after each attempt on the lock: what it did, and what it will do next. */
export function useAttemptNote(): NoteProps | null {
  const { t } = useTranslation();
  const { level = 0, attempts: count = 0 } = useAtomValue(ringSoundAtom) ?? {};
  const isQuieter = useAtomValue(whyQuieterAtom) !== null;
  const [answered, setAnswered] = useState(count);
  useDelay(ATTEMPT_SHOWN_MS, () => setAnswered(count), count);
  if (count <= answered) return null;

  const triesLeft = ATTEMPTS_TO_FULL_VOLUME - count;
  const result = triesLeft === 0 ? "raised" : "restored";
  return {
    tone: "calm",
    icon: "lock-outline",
    title: t(`ringing.lock.${isQuieter ? "undone" : result}`, { level }),
    detail:
      level < VOLUME.max && triesLeft > 0
        ? t("ringing.lock.left", { count: triesLeft })
        : t("ringing.lock.tried", { count }),
  };
}
