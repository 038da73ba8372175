import type { ComponentType } from "react";

export interface FrameLabel {
  label: string;
  /** Calibrated, from 0 to 1, so that 0.7 means the same for every class. */
  confidence: number;
}

export type CameraFailure = "cameraFailed" | "modelFailed";

export interface CameraViewProps {
  torch: boolean;
  /** Pictures have begun to arrive. */
  onOpen(): void;
  onFailure(failure: CameraFailure): void;
}

export interface CodeScannerProps extends CameraViewProps {
  /** Every QR code in one frame. Called again and again while any is in view. */
  onCodes(payloads: string[]): void;
}

export interface ObjectLabellerProps extends CameraViewProps {
  /** What one frame shows, once a second. */
  onLabels(labels: FrameLabel[]): void;
}

/**
 * Each view fills its parent with the back camera's picture, and holds the
 * camera only while it is mounted. Frames never leave it.
 */
export interface Camera {
  CodeScanner: ComponentType<CodeScannerProps>;
  ObjectLabeller: ComponentType<ObjectLabellerProps>;
}
