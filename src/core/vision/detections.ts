import type { FrameLabel } from "#/core/device/Camera";
import { OBJECT_CLASSES, type ObjectClass } from "#/models/ObjectClass";

import { calibrated } from "./confidence";

export interface Detection {
  classId: number;
  score: number;
}

/** Of the frame's side. A mug seen from the bed is smaller, and must not count. */
const MIN_SPAN = 0.25;

/** Decodes the detector's outputs for one view, and keeps what is near. */
export function nearDetections(
  outputs: Float32Array[],
  zoom: number,
): Detection[] {
  const [boxes, classes, scores, count] = outputs;
  if (!boxes || !classes || !scores || !count)
    throw new Error(`A detector has 4 outputs, not ${outputs.length}`);

  return Array.from(scores.subarray(0, count[0])).flatMap((score, index) => {
    const [top = 0, left = 0, bottom = 0, right = 0] = boxes.subarray(
      index * 4,
    );
    const span = Math.max(bottom - top, right - left) / zoom;
    return span >= MIN_SPAN ? [{ classId: classes[index]!, score }] : [];
  });
}

/** The detector often calls a mug a bowl, and a bottle a vase. */
const RELATED_WEIGHT = 0.5;
/** A class loses this much of its distance behind the best one. */
const RUNNER_UP_PENALTY = 0.5;

type Contender = Pick<ObjectClass, "classId" | "relatedIds">;

/** No quest asks for a bowl, but it has to compete, or every bowl would be a cup. */
const BOWL: Contender = { classId: 50, relatedIds: [] };

function weightOf({ classId }: Detection, target: Contender): number {
  if (classId === target.classId) return 1;
  return target.relatedIds.includes(classId) ? RELATED_WEIGHT : 0;
}

/** Averages the two best views, so that a fluke in one counts for half. */
function scoreOf(target: Contender, detectionsByView: Detection[][]): number {
  const [best = 0, second = 0] = detectionsByView
    .map((detections) =>
      Math.max(
        0,
        ...detections.map((seen) => seen.score * weightOf(seen, target)),
      ),
    )
    .sort((a, b) => b - a);
  return (best + second) / 2;
}

/** A close-up scores a little as everything of its shape, so the classes compete. */
export function labelsFrom(detectionsByView: Detection[][]): FrameLabel[] {
  const scored = OBJECT_CLASSES.map((target) => ({
    ...target,
    score: scoreOf(target, detectionsByView),
  }));
  const best = Math.max(
    scoreOf(BOWL, detectionsByView),
    ...scored.map(({ score }) => score),
  );
  return scored
    .map(({ name, score, matchScore }) => ({
      label: name,
      confidence: calibrated(
        score - RUNNER_UP_PENALTY * (best - score),
        matchScore,
      ),
    }))
    .filter(({ confidence }) => confidence > 0);
}
