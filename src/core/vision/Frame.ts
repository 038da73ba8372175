export const FRAME_SIDE = 600;

/** A square picture of that side, as RGBA bytes, row by row. */
export type Frame = Uint8Array;
