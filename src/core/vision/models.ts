/** A TensorFlow Lite file, and the square RGB picture that it takes. */
export interface ModelFile {
  name: string;
  side: number;
  dataType: "uint8" | "float32";
}

/** COCO SSD MobileNet v1. It gives boxes, classes, scores and their count. */
export const DETECTOR: ModelFile = {
  name: "detector.tflite",
  side: 300,
  dataType: "uint8",
};

/** MobileNet v3-small. It gives numbers that lie close together for views of one thing. */
export const EMBEDDER: ModelFile = {
  name: "embedder.tflite",
  side: 224,
  dataType: "float32",
};

export function inputShapeOf({ side }: ModelFile): number[] {
  return [1, side, side, 3];
}

type Pixels = Uint8Array<ArrayBuffer> | Float32Array<ArrayBuffer>;

/** A loaded model, on whichever runtime the platform has. */
export interface Model {
  /** The outputs are good until the next run. */
  run(rgb: Pixels): Promise<Float32Array[]>;
  release(): void;
}
