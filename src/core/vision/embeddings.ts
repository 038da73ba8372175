import type { Look } from "#/core/device/Camera";
import { toHex } from "#/models/fields";
import type { Thing } from "#/models/Thing";

import { calibrated } from "./confidence";

/** What the embedder makes of a picture, scaled to a length of 1. */
export type Embedding = Float32Array;
export const EMBEDDING_LENGTH = 1024;

/** Change it with the embedder, or with how a frame is shown to it. */
const EMBEDDER_NAME = "mobilenet-v3-small-224";

/** The similarity that is 0.7 sure. docs/objects.md says how it was chosen. */
const MATCH_SIMILARITY = 0.445;
/** Noise takes about a tenth off every similarity, the wrong ones too. */
const MATCH_SIMILARITY_IN_THE_DARK = 0.4;

/** A byte of 128 is zero, and the largest number is 127 away from it. */
const ZERO_BYTE = 128;

export type Likeness = Pick<Thing, "model" | "embedding">;

export function normalised(values: Float32Array): Embedding {
  const length = Math.sqrt(similarity(values, values)) || 1;
  return values.map((value) => value / length);
}

/** The cosine of the angle between two embeddings. */
export function similarity(a: Embedding, b: Embedding): number {
  return a.reduce((sum, value, index) => sum + value * b[index]!, 0);
}

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The views' mean. A number that varies among them describes the background, so it counts less. */
function steadyMean(views: Embedding[]): number[] {
  const columns = Array.from({ length: EMBEDDING_LENGTH }, (_, index) => {
    const values = views.map((view) => view[index]!);
    const mean = meanOf(values);
    return {
      mean,
      variance: meanOf(values.map((value) => (value - mean) ** 2)),
    };
  });
  const usual = meanOf(columns.map(({ variance }) => variance)) + 1e-9;
  return columns.map(({ mean, variance }) => mean / (1 + variance / usual));
}

/** All that is kept of a thing: one embedding, at a byte a number. */
export function likenessOf(looks: Look[]): Likeness {
  const values = steadyMean(looks.flatMap((look) => look.embeddings));
  const scale = (ZERO_BYTE - 1) / (Math.max(...values.map(Math.abs)) || 1);
  const bytes = values.map((value) => ZERO_BYTE + Math.round(value * scale));
  return { model: EMBEDDER_NAME, embedding: toHex(bytes) };
}

/** False for a thing that was taught to another embedder. */
export function isRecognisable({ model, embedding }: Likeness): boolean {
  return model === EMBEDDER_NAME && embedding.length === 2 * EMBEDDING_LENGTH;
}

/** Says how sure it is, from 0 to 1, that a frame shows the thing. */
export function recogniserOf({ embedding }: Likeness): (look: Look) => number {
  const wanted = normalised(
    Float32Array.from(
      embedding.match(/../g) ?? [],
      (byte) => parseInt(byte, 16) - ZERO_BYTE,
    ),
  );
  return ({ embeddings, isDark }) =>
    calibrated(
      Math.max(0, ...embeddings.map((view) => similarity(wanted, view))),
      isDark ? MATCH_SIMILARITY_IN_THE_DARK : MATCH_SIMILARITY,
    );
}
