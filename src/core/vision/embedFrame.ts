import type { Look } from "#/core/device/Camera";

import { type Embedding, EMBEDDING_LENGTH, normalised } from "./embeddings";
import { type Frame, isDark, toneCurve } from "./frames";
import { EMBEDDER, type Model } from "./models";
import { renderSmoothView, type View } from "./views";

const { side } = EMBEDDER;

/** One shows a thing's shape. The other shows its pattern, or all of it from further off. */
const VIEWS: View[] = [
  { side, zoom: 1.35 },
  { side, zoom: 3.4 },
];

/** Cells of this many pixels a side average a sensor's noise away. */
const CELL = 8;
const CELLS = side / CELL;
/** Of full range. A cell that stands out from its neighbours by this much is on an edge. */
const EDGE_CONTRAST = 0.03;
/** A wall or a ceiling has fewer edges than this. */
const MIN_EDGE_SHARE = 0.05;

/** The share of the picture that shows an edge. Shading, however steep, shows none. */
function edgeShare(rgb: Float32Array): number {
  const cells = new Float32Array(CELLS * CELLS);
  const weight = 1 / (3 * (CELL / 2) ** 2);
  for (let y = 0; y < side; y += 2) {
    for (let x = 0; x < side; x += 2) {
      const at = (y * side + x) * 3;
      const cell = Math.floor(y / CELL) * CELLS + Math.floor(x / CELL);
      cells[cell]! += weight * (rgb[at]! + rgb[at + 1]! + rgb[at + 2]!);
    }
  }

  let edges = 0;
  for (let row = 1; row < CELLS - 1; row++) {
    for (let column = 1; column < CELLS - 1; column++) {
      const at = row * CELLS + column;
      const around =
        cells[at - 1]! +
        cells[at + 1]! +
        cells[at - CELLS]! +
        cells[at + CELLS]!;
      if (Math.abs(cells[at]! - around / 4) > EDGE_CONTRAST) edges++;
    }
  }
  return edges / (CELLS - 2) ** 2;
}

export async function embedFrame(embedder: Model, frame: Frame): Promise<Look> {
  const tones = toneCurve(frame);
  const embeddings: Embedding[] = [];
  for (const view of VIEWS) {
    const rgb = renderSmoothView(frame, view, tones);
    // The plain side of a kettle looks like any wall.
    if (edgeShare(rgb) < MIN_EDGE_SHARE) continue;
    const [values] = await embedder.run(rgb);
    if (values?.length !== EMBEDDING_LENGTH || !values.every(Number.isFinite))
      throw new Error(`An embedder gives ${EMBEDDING_LENGTH} numbers`);
    embeddings.push(normalised(values));
  }
  return { embeddings, isDark: isDark(frame) };
}
