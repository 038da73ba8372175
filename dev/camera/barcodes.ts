import {
  type BarcodeSymbol,
  prepareZXingModule,
  readBarcodes,
  type ReadResult,
  writeBarcode,
} from "zxing-wasm/full";
import wasmUrl from "zxing-wasm/full/zxing_full.wasm?url";

import type { CodeFormat, ScannedCode } from "#/core/device/Camera";

// By default, ZXing fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** ZXing's name for each format that the phone's scanner reads. */
const ZXING_NAMES = {
  aztec: "Aztec",
  codabar: "Codabar",
  "code-39": "Code39",
  "code-93": "Code93",
  "code-128": "Code128",
  "data-matrix": "DataMatrix",
  "ean-8": "EAN8",
  "ean-13": "EAN13",
  itf: "ITF",
  "pdf-417": "PDF417",
  "qr-code": "QRCode",
  "upc-a": "UPCA",
  "upc-e": "UPCE",
} as const satisfies Record<Exclude<CodeFormat, "unknown">, string>;

const FORMATS = new Map<string, CodeFormat>(
  Object.entries(ZXING_NAMES).map(([ours, name]) => [name, ours as CodeFormat]),
);

/** ZXing spells every product code with 13 digits. The phone gives the printed ones. */
function asOnPhone(found: ReadResult): ScannedCode {
  const { text, extra } = found;
  const format =
    FORMATS.get(found.format) ?? FORMATS.get(found.symbology) ?? "unknown";
  if (format === "upc-e") return { payload: JSON.parse(extra).UPCE, format };
  if (format === "ean-13" && text.startsWith("0"))
    return { payload: text.slice(1), format: "upc-a" };
  return { payload: text, format };
}

export async function codesIn(picture: ImageData): Promise<ScannedCode[]> {
  const found = await readBarcodes(picture, {
    formats: Object.values(ZXING_NAMES),
    textMode: "Plain",
  });
  return found.map(asOnPhone);
}

/** The code's bars or squares, or null if its format cannot hold the payload. */
export async function symbolOf(
  code: ScannedCode,
): Promise<BarcodeSymbol | null> {
  const format = code.format === "unknown" ? "qr-code" : code.format;
  const written = await writeBarcode(code.payload, {
    format: ZXING_NAMES[format],
  });
  return written.error ? null : written.symbol;
}
