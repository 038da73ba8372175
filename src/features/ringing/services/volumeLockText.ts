import type { RingSound } from "#/atoms/ring";
import { t } from "#/core/i18n";
import { VOLUME } from "#/models/Alarm";

import { ATTEMPTS_TO_FULL_VOLUME } from "./ringRules";

/** Where the lock holds the volume. */
export function lockText({ level, attempts: count }: RingSound): string {
  if (level === 0) return t("ringing.lock.vibrationOnly");
  return count < ATTEMPTS_TO_FULL_VOLUME
    ? t("ringing.lock.held", { level })
    : t("ringing.lock.heldAfterTries", { level, count });
}

/** What the lock did about the latest attempt, and what it will do next. */
export function attemptText({ level, attempts: count }: RingSound): {
  title: string;
  detail: string;
} {
  const result = count === ATTEMPTS_TO_FULL_VOLUME ? "raised" : "restored";
  return {
    title: t(`ringing.lock.${result}`, { level }),
    detail:
      level < VOLUME.max
        ? t("ringing.lock.left", { count: ATTEMPTS_TO_FULL_VOLUME - count })
        : t("ringing.lock.tried", { count }),
  };
}
