export const INPUT_SIDE = 300;
export const INPUT_SHAPE = [1, INPUT_SIDE, INPUT_SIDE, 3];

/** COCO SSD MobileNet v1, on whichever runtime the platform has. */
export interface Detector {
  /** Gives boxes, classes, scores and their count, good until the next run. */
  run(rgb: Uint8Array<ArrayBuffer>): Promise<Float32Array[]>;
  release(): void;
}
