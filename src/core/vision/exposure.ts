import type { Frame } from "./Frame";

/** A prime number of pixels, so that the samples don't line up in columns. */
const SAMPLE_STRIDE = 97 * 4;
/** The share of the frame that may burn out, such as a lamp. */
const HIGHLIGHTS = 0.02;
/** Any more, and the detector is shown mostly noise. */
const MAX_GAIN = 4;

function whitePoint(frame: Frame): number {
  const counts = new Uint16Array(256);
  for (let at = 0; at < frame.length; at += SAMPLE_STRIDE)
    counts[Math.max(frame[at]!, frame[at + 1]!, frame[at + 2]!)]!++;

  let toSkip = (HIGHLIGHTS * frame.length) / SAMPLE_STRIDE;
  let level = 255;
  while (toSkip > counts[level]!) toSkip -= counts[level--]!;
  return level;
}

/** What each of the 256 levels becomes. It brightens a dim frame to full range. */
export function toneCurve(frame: Frame): Uint8ClampedArray {
  const gain = Math.min(255 / whitePoint(frame), MAX_GAIN);
  return new Uint8ClampedArray(256).map((_, level) => level * gain);
}
