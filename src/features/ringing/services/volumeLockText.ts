import { t } from "#/core/i18n";
import { VOLUME } from "#/models/Alarm";
import type { RingSession } from "#/models/RingSession";

import { ATTEMPTS_TO_FULL_VOLUME, ringVolume } from "./ringRules";

/** Where the lock holds the volume. */
export function lockText(session: RingSession): string {
  const level = ringVolume(session);
  const count = session.volumeLowerAttempts;
  if (level === 0) return t("ringing.lock.vibrationOnly");
  return count < ATTEMPTS_TO_FULL_VOLUME
    ? t("ringing.lock.held", { level })
    : t("ringing.lock.heldAfterTries", { level, count });
}

/** What the lock did about the latest attempt, and what it will do next. */
export function attemptText(session: RingSession): {
  title: string;
  detail: string;
} {
  const count = session.volumeLowerAttempts;
  const level = ringVolume(session);
  const before = ringVolume({ ...session, volumeLowerAttempts: count - 1 });
  return {
    title: t(`ringing.lock.${level > before ? "raised" : "restored"}`, {
      level,
    }),
    detail:
      level < VOLUME.max
        ? t("ringing.lock.left", { count: ATTEMPTS_TO_FULL_VOLUME - count })
        : t("ringing.lock.tried", { count }),
  };
}
