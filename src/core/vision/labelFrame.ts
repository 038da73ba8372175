import type { FrameLabel } from "#/core/device/Camera";
import { OBJECT_CLASSES } from "#/models/ObjectClass";

import { confidenceIn } from "./confidence";
import { type Detection, nearDetections } from "./detections";
import type { Detector } from "./Detector";
import { toneCurve } from "./exposure";
import { type Frame, FRAME_SIDE } from "./Frame";
import { renderView, VIEWS } from "./views";

/** The catalogue's objects that the frame shows. */
export async function labelFrame(
  detector: Detector,
  frame: Frame,
): Promise<FrameLabel[]> {
  if (frame.length !== FRAME_SIDE * FRAME_SIDE * 4)
    throw new Error(`A frame is ${FRAME_SIDE} by ${FRAME_SIDE} RGBA pixels`);

  const tones = toneCurve(frame);
  const detectionsByView: Detection[][] = [];
  // The detector has a thread of its own, so this one is free between views.
  for (const view of VIEWS) {
    const outputs = await detector.run(renderView(frame, view, tones));
    detectionsByView.push(nearDetections(outputs, view.zoom));
  }

  return OBJECT_CLASSES.map((objectClass) => ({
    label: objectClass.name,
    confidence: confidenceIn(objectClass, detectionsByView),
  })).filter(({ confidence }) => confidence > 0);
}
