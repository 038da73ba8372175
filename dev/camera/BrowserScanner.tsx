import type { ReactNode } from "react";

import type { CodeScannerProps, ScannedCode } from "#/core/device/Camera";

import type { Lens, Subject } from "./Lens";
import { squarePixels } from "./scene/drawPicture";
import { Viewfinder } from "./Viewfinder";

const SCAN_PERIOD_MS = 300;
/** Enough for the thin bars of a barcode that fills a fifth of a photo. */
const MAX_SIDE = 1600;

async function readCodes(subject: Subject): Promise<ScannedCode[]> {
  if (subject.kind === "code")
    return [{ payload: subject.payload, format: subject.format ?? "qr-code" }];
  if (!("image" in subject)) return [];

  const { image } = subject;
  const side = Math.min(Math.max(image.width, image.height), MAX_SIDE);
  const { codesIn } = await import("./barcodes");
  return codesIn(squarePixels(image, side, "contain"));
}

export function BrowserScanner(
  props: CodeScannerProps & { lens: Lens },
): ReactNode {
  return (
    <Viewfinder
      {...props}
      periodMs={SCAN_PERIOD_MS}
      fit="contain"
      read={readCodes}
      onRead={(codes) => codes.length > 0 && props.onScan(codes)}
    />
  );
}
