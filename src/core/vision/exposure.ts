import type { Frame } from "./Frame";

/** A prime number of pixels, so that the samples don't line up in columns. */
const SAMPLE_STRIDE = 97 * 4;
const MID_GREY = 0.5;
/** Any stronger, and the detector is shown mostly noise. */
const STRONGEST_GAMMA = 0.5;

function brightness(frame: Frame): number {
  let sum = 0;
  let samples = 0;
  for (let at = 0; at < frame.length; at += SAMPLE_STRIDE, samples++)
    sum += frame[at]! + frame[at + 1]! + frame[at + 2]!;
  return sum / (samples * 3 * 255);
}

/** What each of the 256 levels becomes. It lifts a dim frame towards mid grey. */
export function toneCurve(frame: Frame): Uint8Array {
  const level = Math.min(brightness(frame), MID_GREY);
  const gamma = Math.max(Math.log(MID_GREY) / Math.log(level), STRONGEST_GAMMA);
  return new Uint8Array(256).map((_, tone) =>
    Math.round(255 * (tone / 255) ** gamma),
  );
}
