import { EMBEDDING_LENGTH } from "#/core/vision/embeddings";
import { EMBEDDER, type Model } from "#/core/vision/models";

const COLUMNS = Math.sqrt(EMBEDDING_LENGTH);
const STEP = EMBEDDER.side / COLUMNS;

/**
 * Stands in for the embedder with a picture's outlines: how its green changes
 * from left to right. That tells drawings apart, but knows no second view.
 */
export const outlineEmbedder: Model = {
  run: async (rgb) => [
    Float32Array.from({ length: EMBEDDING_LENGTH }, (_, index) => {
      const [row, column] = [Math.floor(index / COLUMNS), index % COLUMNS];
      const left = (row * EMBEDDER.side + column) * STEP;
      return rgb[(left + STEP - 1) * 3 + 1]! - rgb[left * 3 + 1]!;
    }),
  ],
  release() {},
};
