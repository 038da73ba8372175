import type { ObjectClass } from "#/models/ObjectClass";

import type { Detection } from "./detections";

/** What each class's `matchScore` is calibrated to. */
export const MATCH_CONFIDENCE = 0.7;

/** Two straight lines, which meet at the class's match score. */
export function calibrated(score: number, matchScore: number): number {
  return score < matchScore
    ? MATCH_CONFIDENCE * (score / matchScore)
    : MATCH_CONFIDENCE +
        (1 - MATCH_CONFIDENCE) * ((score - matchScore) / (1 - matchScore));
}

/** Averages the two best views, so that a fluke in one counts for half. */
export function confidenceIn(
  { classId, matchScore }: ObjectClass,
  detectionsByView: Detection[][],
): number {
  const [best = 0, second = 0] = detectionsByView
    .map((detections) => detections.filter((seen) => seen.classId === classId))
    .map((detections) => Math.max(0, ...detections.map(({ score }) => score)))
    .sort((a, b) => b - a);
  return calibrated((best + second) / 2, matchScore);
}
