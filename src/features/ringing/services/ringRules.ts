import { MINUTE_MS, SECOND_MS } from "#/core/time/units";

export const IDLE_LIMIT_MS = MINUTE_MS;
export const ATTEMPTS_TO_FULL_VOLUME = 3;
export const GOOD_MORNING_MS = 10 * SECOND_MS;
/** How often a quest brings the stored durations up to date. */
export const CHECKPOINT_MS = 5 * SECOND_MS;
/** A hold or a shake is input many times a second. The phone hears less often. */
export const INPUT_REPORT_MS = SECOND_MS;
