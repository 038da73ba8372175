import { INPUT_SIDE } from "./Detector";
import { type Frame, FRAME_SIDE } from "./Frame";

/** One way of showing a frame to the detector. */
interface View {
  zoom: number;
  tiltDegrees: number;
  mirrored: boolean;
}

/** The detector is fickle: what it misses in one view, it often sees in another. */
export const VIEWS: View[] = [
  { zoom: 1, tiltDegrees: 0, mirrored: false },
  { zoom: 1.2, tiltDegrees: 0, mirrored: true },
  { zoom: 0.7, tiltDegrees: 0, mirrored: false },
  { zoom: 1, tiltDegrees: 15, mirrored: false },
  { zoom: 1, tiltDegrees: -15, mirrored: false },
];

const OUTSIDE = -1;
const GREY = 128;

const sourceTables = new WeakMap<View, Int32Array>();

/** For each pixel of the view, the offset of the frame's pixel that it shows. */
function sourceTable({ zoom, tiltDegrees, mirrored }: View): Int32Array {
  const [side, frameSide] = [INPUT_SIDE, FRAME_SIDE];
  const step = frameSide / side / zoom;
  const cos = step * Math.cos((tiltDegrees * Math.PI) / 180);
  const sin = step * Math.sin((tiltDegrees * Math.PI) / 180);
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

/** The detector's input. Hermes has no JIT, so the loop only looks things up. */
export function renderView(
  frame: Frame,
  view: View,
  tones: Uint8ClampedArray,
): Uint8Array<ArrayBuffer> {
  const sources = sourceTables.get(view) ?? sourceTable(view);
  sourceTables.set(view, sources);

  const count = sources.length;
  const rgb = new Uint8Array(count * 3).fill(GREY);
  for (let pixel = 0, to = 0; pixel < count; pixel++, to += 3) {
    const from = sources[pixel]!;
    if (from === OUTSIDE) continue;
    rgb[to] = tones[frame[from]!]!;
    rgb[to + 1] = tones[frame[from + 1]!]!;
    rgb[to + 2] = tones[frame[from + 2]!]!;
  }
  return rgb;
}
