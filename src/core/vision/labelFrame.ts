import type { FrameLabel } from "#/core/device/Camera";

import { type Detection, labelsFrom, nearDetections } from "./detections";
import { denoised, type Frame, isDark, toneCurve } from "./frames";
import { DETECTOR, type Model } from "./models";
import { renderView, type View } from "./views";

const { side } = DETECTOR;

/** The detector is fickle: what it misses in one view, it often sees in another. */
const VIEWS: View[] = [
  { side },
  { side, zoom: 1.2, mirrored: true },
  { side, zoom: 0.7 },
  { side, tiltDegrees: 15 },
  { side, tiltDegrees: -15 },
];

/** The catalogue's objects that the frame shows. */
export async function labelFrame(
  detector: Model,
  taken: Frame,
): Promise<FrameLabel[]> {
  const frame = isDark(taken) ? denoised(taken) : taken;
  const tones = toneCurve(frame);
  const detectionsByView: Detection[][] = [];
  // The detector has a thread of its own, so this one is free between views.
  for (const view of VIEWS) {
    const outputs = await detector.run(renderView(frame, view, tones));
    detectionsByView.push(nearDetections(outputs, view.zoom ?? 1));
  }
  return labelsFrom(detectionsByView);
}
