import type { FrameLabel } from "#/core/device/Camera";
import { isAliasOf, type ObjectClass } from "#/models/ObjectClass";

/** A match is this confidence on two frames in a row. */
export const MATCH_CONFIDENCE = 0.7;
export const FRAMES_TO_MATCH = 2;

/** A model's score as a confidence: two straight lines, which meet at the score that matches. */
export function calibrated(score: number, matchScore: number): number {
  return score < matchScore
    ? MATCH_CONFIDENCE * (score / matchScore)
    : MATCH_CONFIDENCE +
        (1 - MATCH_CONFIDENCE) * ((score - matchScore) / (1 - matchScore));
}

export function confidenceOf(
  target: ObjectClass,
  labels: FrameLabel[],
): number {
  const own = labels.filter(({ label }) => isAliasOf(target, label));
  return Math.max(0, ...own.map(({ confidence }) => confidence));
}

/** How many frames in a row have matched, with this one. */
export function streakAfter(streak: number, confidence: number): number {
  return confidence >= MATCH_CONFIDENCE ? streak + 1 : 0;
}
