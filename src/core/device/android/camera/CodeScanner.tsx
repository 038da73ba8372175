import type { ReactNode } from "react";
import { Camera } from "react-native-vision-camera";
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from "react-native-vision-camera-barcode-scanner";

import type { CodeScannerProps } from "#/core/device/Camera";

import { useBackCamera } from "./useBackCamera";

// A new array would build a new scanner, and restart the camera.
const FORMATS: TargetBarcodeFormat[] = ["all-formats"];

export function CodeScanner({ onScan, ...props }: CodeScannerProps): ReactNode {
  const { nativeProps } = useBackCamera(props);
  const scanner = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      props.onFrame();
      if (codes.length === 0) return;
      onScan(
        codes.map(({ rawValue = "", format }) => ({
          payload: rawValue,
          format,
        })),
      );
    },
    // Single frames fail, as when the camera pauses. Five seconds of them are a stall.
    onError() {},
  });
  return <Camera {...nativeProps} outputs={[scanner]} />;
}
