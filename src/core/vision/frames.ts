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
/** With a white point under this level, brightening brings up more noise than detail. */
const MIN_WHITE_POINT = 80;

/** The frame's brightest level, highlights aside. */
function whitePoint({ rgba }: Frame): number {
  const counts = new Uint16Array(256);
  for (let at = 0; at < rgba.length; at += SAMPLE_STRIDE)
    counts[Math.max(rgba[at]!, rgba[at + 1]!, rgba[at + 2]!)]!++;

  let toSkip = (HIGHLIGHTS * rgba.length) / SAMPLE_STRIDE;
  let level = 255;
  while (toSkip > counts[level]!) toSkip -= counts[level--]!;
  return level;
}

export function isDark(frame: Frame): boolean {
  return whitePoint(frame) < MIN_WHITE_POINT;
}

/** What each of the 256 levels becomes. It brightens a dim frame to full range. */
export function toneCurve(frame: Frame): Uint8ClampedArray {
  const gain = Math.min(255 / whitePoint(frame), MAX_GAIN);
  return new Uint8ClampedArray(256).map((_, level) => level * gain);
}

/** Each pixel becomes the mean of four, which halves the noise. */
export function denoised(frame: Frame): Frame {
  const rgba = frame.rgba.slice();
  const pixels = new Int32Array(rgba.buffer);
  const below = FRAME_SIDE;
  /* eslint-disable no-bitwise -- One sum adds two channels, which Hermes needs. */
  for (let at = 0, end = pixels.length - below - 1; at < end; at++) {
    const a = pixels[at]!;
    const b = pixels[at + 1]!;
    const c = pixels[at + below]!;
    const d = pixels[at + below + 1]!;
    const redAndBlue =
      (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
    const green = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00);
    pixels[at] = ((redAndBlue >> 2) & 0xff00ff) | ((green >> 2) & 0xff00);
  }
  /* eslint-enable no-bitwise */
  return { ...frame, rgba };
}
