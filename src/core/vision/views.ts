import { type Frame, FRAME_SIDE } from "./frames";

/** One way of showing a frame to a model. */
export interface View {
  side: number;
  zoom?: number;
  tiltDegrees?: number;
  mirrored?: boolean;
}

const OUTSIDE = -1;
const GREY = 128;

/** A table for each way that the phone has been held. */
const sourceTables = new WeakMap<View, Int32Array[]>();

/** For each pixel of the view, the offset of the frame's pixel that it shows. */
function sourceTable(
  { side, zoom = 1, tiltDegrees = 0, mirrored }: View,
  quarterTurns: number,
): Int32Array {
  const frameSide = FRAME_SIDE;
  const step = frameSide / side / zoom;
  const angle = ((tiltDegrees - 90 * quarterTurns) * Math.PI) / 180;
  const cos = step * Math.cos(angle);
  const sin = step * Math.sin(angle);
  const edge = (side - 1) / 2;
  const { floor } = Math;

  const sources = new Int32Array(side * side);
  let pixel = 0;
  for (let down = -edge; down <= edge; down++) {
    for (let column = -edge; column <= edge; column++) {
      const across = mirrored ? -column : column;
      const x = floor(frameSide / 2 + across * cos - down * sin);
      const y = floor(frameSide / 2 + across * sin + down * cos);
      const inside = x >= 0 && x < frameSide && y >= 0 && y < frameSide;
      sources[pixel++] = inside ? (y * frameSide + x) * 4 : OUTSIDE;
    }
  }
  return sources;
}

function sourcesOf({ rgba, quarterTurns }: Frame, view: View): Int32Array {
  if (rgba.length !== FRAME_SIDE * FRAME_SIDE * 4)
    throw new Error(`A frame is ${FRAME_SIDE} by ${FRAME_SIDE} RGBA pixels`);
  const tables = sourceTables.get(view) ?? [];
  sourceTables.set(view, tables);
  return (tables[quarterTurns] ??= sourceTable(view, quarterTurns));
}

/** The view, upright, as RGB bytes. Hermes has no JIT, so the loop only looks things up. */
export function renderView(
  frame: Frame,
  view: View,
  tones: Uint8ClampedArray,
): Uint8Array<ArrayBuffer> {
  const { rgba } = frame;
  const sources = sourcesOf(frame, view);
  const count = sources.length;
  const rgb = new Uint8Array(count * 3).fill(GREY);
  for (let pixel = 0, to = 0; pixel < count; pixel++, to += 3) {
    const from = sources[pixel]!;
    if (from === OUTSIDE) continue;
    rgb[to] = tones[rgba[from]!]!;
    rgb[to + 1] = tones[rgba[from + 1]!]!;
    rgb[to + 2] = tones[rgba[from + 2]!]!;
  }
  return rgb;
}

/** A zoomed-in view, from 0 to 1. Each pixel is the mean of four, which halves the noise. */
export function renderSmoothView(
  frame: Frame,
  view: View,
  tones: Uint8ClampedArray,
): Float32Array<ArrayBuffer> {
  const { rgba } = frame;
  const sources = sourcesOf(frame, view);
  const count = sources.length;
  const quarters = Float32Array.from(tones, (tone) => tone / 255 / 4);
  const [right, below] = [4, FRAME_SIDE * 4];
  const rgb = new Float32Array(count * 3);
  for (let pixel = 0, to = 0; pixel < count; pixel++) {
    for (let from = sources[pixel]!, end = from + 3; from < end; from++) {
      rgb[to++] =
        quarters[rgba[from]!]! +
        quarters[rgba[from + right]!]! +
        quarters[rgba[from + below]!]! +
        quarters[rgba[from + below + right]!]!;
    }
  }
  return rgb;
}
