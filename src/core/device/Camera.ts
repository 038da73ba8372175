import type { ComponentType } from "react";

export interface FrameLabel {
  label: string;
  /** Calibrated, from 0 to 1, so that 0.7 means the same for every class. */
  confidence: number;
}

/** One frame, as the embedder sees it. */
export interface Look {
  /** One for each view of it that has features. A wall or a covered lens gives none. */
  embeddings: Float32Array[];
  isDark: boolean;
}

/** As react-native-vision-camera-barcode-scanner names them. */
export type CodeFormat =
  | "aztec"
  | "codabar"
  | "code-39"
  | "code-93"
  | "code-128"
  | "data-matrix"
  | "ean-8"
  | "ean-13"
  | "itf"
  | "pdf-417"
  | "qr-code"
  | "upc-a"
  | "upc-e"
  | "unknown";

export interface ScannedCode {
  /** Empty for a code that holds no text. */
  payload: string;
  format: CodeFormat;
}

export type CameraFailure = "cameraFailed" | "cameraStalled" | "modelFailed";

export interface CameraViewProps {
  torch: boolean;
  /** A new picture has arrived. A working camera calls it at least once a second. */
  onFrame(): void;
  onFailure(failure: CameraFailure, cause?: unknown): void;
}

export interface CodeScannerProps extends CameraViewProps {
  /** Every code in one frame. Called again and again while any is in view. */
  onScan(codes: ScannedCode[]): void;
}

/** A view that shows a model one frame in each period. */
export interface ModelViewProps extends CameraViewProps {
  periodMs: number;
  /** How many quarter turns clockwise put the picture upright. */
  quarterTurns: number;
}

export interface ObjectLabellerProps extends ModelViewProps {
  onLabels(labels: FrameLabel[]): void;
}

export interface ThingReaderProps extends ModelViewProps {
  onLook(look: Look): void;
}

/**
 * Each view fills its parent with the back camera's picture, and holds the
 * camera only while it is mounted. Frames never leave it.
 */
export interface Camera {
  CodeScanner: ComponentType<CodeScannerProps>;
  ObjectLabeller: ComponentType<ObjectLabellerProps>;
  ThingReader: ComponentType<ThingReaderProps>;
}
