import { FRAME_SIDE } from "#/core/vision/frames";

const CUP_ID = 46;

/** `paint` gives the red, green and blue at x and y, which run from 0 to 1. */
export function aFrame(paint = null, quarterTurns = 0) {
  const rgba = new Uint8Array(FRAME_SIDE * FRAME_SIDE * 4).fill(255);
  for (let y = 0; paint && y < FRAME_SIDE; y++)
    for (let x = 0; x < FRAME_SIDE; x++)
      rgba.set(paint(x / FRAME_SIDE, y / FRAME_SIDE), (y * FRAME_SIDE + x) * 4);
  return { rgba, quarterTurns };
}

export const aBox = (fields = {}) => ({
  classId: CUP_ID,
  score: 0.6,
  width: 0.5,
  height: 0.5,
  ...fields,
});

export const outputsFor = (boxes, count = boxes.length) =>
  [
    boxes.flatMap(({ width, height }) => [0.1, 0.2, 0.1 + height, 0.2 + width]),
    boxes.map(({ classId }) => classId),
    boxes.map(({ score }) => score),
    [count],
  ].map((values) => Float32Array.from(values));

/** `boxesIn` is told the number of the run, from 0. */
export function aDetector(boxesIn = (_run) => [aBox()]) {
  let runs = 0;
  return {
    run: jest.fn(async () => outputsFor(boxesIn(runs++))),
    release: jest.fn(),
  };
}

/** Paint with edges all over it. */
export const chequered = (x, y) =>
  Array(3).fill((Math.floor(x * 15) + Math.floor(y * 15)) % 2 ? 240 : 20);
