import { type CodeContent, isRoustCode } from "#/models/QrCode";
import type { IconName } from "#/ui/components/Icon";

/** Picks the words: Roust's own codes are on paper, and any other is on a thing. */
export function originOf(code: CodeContent): "printout" | "scanned" {
  return isRoustCode(code) ? "printout" : "scanned";
}

export function codeIcon({ format = "qr-code" }: CodeContent): IconName {
  switch (format) {
    case "qr-code":
      return "qrcode";
    case "aztec":
    case "data-matrix":
      return "data-matrix";
    default:
      return "barcode";
  }
}
