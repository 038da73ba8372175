import { type ReactNode, useRef } from "react";
import { Camera } from "react-native-vision-camera";
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from "react-native-vision-camera-barcode-scanner";

import type { CodeScannerProps } from "#/core/device/Camera";

import { useBackCamera } from "./useBackCamera";

// A new array would build a new scanner, and restart the camera.
const FORMATS: TargetBarcodeFormat[] = ["all-formats"];

/** Single frames fail, such as the one in hand when the camera pauses. */
const MAX_FAILURES_IN_A_ROW = 10;

export function CodeScanner({
  onScan,
  onCodes,
  ...props
}: CodeScannerProps): ReactNode {
  const { nativeProps } = useBackCamera(props);
  const failures = useRef(0);
  const scanner = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      failures.current = 0;
      props.onFrame();
      if (codes.length === 0) return;
      onScan?.(
        codes.map(({ rawValue = "", format }) => ({
          payload: rawValue,
          format,
        })),
      );
      onCodes?.(codes.map((code) => code.rawValue ?? ""));
    },
    onError() {
      if (++failures.current === MAX_FAILURES_IN_A_ROW)
        props.onFailure("cameraFailed");
    },
  });
  return <Camera {...nativeProps} outputs={[scanner]} />;
}
