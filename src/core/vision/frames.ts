export const FRAME_SIDE = 600;

export interface Frame {
  /** A square picture of that side, row by row, as the screen shows it. */
  rgba: Uint8Array;
  /** How many quarter turns clockwise put it upright. */
  quarterTurns: number;
}

/** A prime number of pixels, so that the samples don't line up in columns. */
const SAMPLE_STRIDE = 97 * 4;
/** The share of the frame that may burn out, such as a lamp. */
const HIGHLIGHTS = 0.02;
/** Any more, and a model is shown mostly noise. */
const MAX_GAIN = 4;

/** The frame's brightest level, highlights aside. */
export function whitePoint({ rgba }: Frame): number {
  const counts = new Uint16Array(256);
  for (let at = 0; at < rgba.length; at += SAMPLE_STRIDE)
    counts[Math.max(rgba[at]!, rgba[at + 1]!, rgba[at + 2]!)]!++;

  let toSkip = (HIGHLIGHTS * rgba.length) / SAMPLE_STRIDE;
  let level = 255;
  while (toSkip > counts[level]!) toSkip -= counts[level--]!;
  return level;
}

/** What each of the 256 levels becomes. It brightens a dim frame to full range. */
export function toneCurve(frame: Frame): Uint8ClampedArray {
  const gain = Math.min(255 / whitePoint(frame), MAX_GAIN);
  return new Uint8ClampedArray(256).map((_, level) => level * gain);
}
