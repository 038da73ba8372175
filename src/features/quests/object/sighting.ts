import type { FrameLabel } from "#/core/device/Camera";
import { MATCH_CONFIDENCE } from "#/core/vision/confidence";
import { isAliasOf, type ObjectClass } from "#/models/ObjectClass";

export const FRAMES_TO_MATCH = 2;

export interface Sighting {
  /** Of the latest frame. */
  confidence: number;
  /** How many frames in a row have matched. */
  streak: number;
}

export const NOT_SEEN: Sighting = { confidence: 0, streak: 0 };

export function confidenceOf(
  target: ObjectClass,
  labels: FrameLabel[],
): number {
  const own = labels.filter(({ label }) => isAliasOf(target, label));
  return Math.max(0, ...own.map(({ confidence }) => confidence));
}

export function afterFrame({ streak }: Sighting, confidence: number): Sighting {
  return {
    confidence,
    streak: confidence >= MATCH_CONFIDENCE ? streak + 1 : 0,
  };
}

/** Never rounds a frame that falls short up to the mark. */
export function percentOf(confidence: number): number {
  const ceiling = confidence < MATCH_CONFIDENCE ? MATCH_CONFIDENCE - 0.01 : 1;
  return Math.round(Math.min(confidence, ceiling) * 100);
}
