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
