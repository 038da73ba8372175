import * as v from "valibot";

import { idSchema, instantSchema } from "./fields";

export const MAX_CODES = 100;
export const MAX_PAYLOAD_LENGTH = 2000;

/** A code that Roust made, or any barcode or QR code that the user scanned. */
export const qrCodeSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  payload: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PAYLOAD_LENGTH)),
  /** As the scanner names it, such as `ean-13`. A code that Roust made has none. */
  format: v.optional(v.string()),
  createdAt: instantSchema,
});

export type QrCode = v.InferOutput<typeof qrCodeSchema>;

/** What a code says, and how it is written. */
export type CodeContent = Pick<QrCode, "payload" | "format">;

const PRODUCT_FORMATS = ["ean-13", "upc-a", "upc-e"];

export function codeOf(
  step: { qrCodeId: string },
  codes: QrCode[],
): QrCode | undefined {
  return codes.find(({ id }) => id === step.qrCodeId);
}

/** Only these are ever drawn. Any other payload is just compared. */
export function isRoustCode({ payload }: CodeContent): boolean {
  return /^wq:[0-9a-f]{32}$/i.test(payload);
}

/** Exact, except that a product's three spellings are one code. */
export function isSameCode(one: CodeContent, other: CodeContent): boolean {
  if (one.payload === other.payload) return true;
  const product = productNumber(one);
  return product !== undefined && product === productNumber(other);
}

/** The 13 digits of an EAN-13, UPC-A or UPC-E. */
function productNumber({
  payload,
  format = "",
}: CodeContent): string | undefined {
  if (format === "upc-e" && /^[01]\d{7}$/.test(payload)) {
    return `0${payload[0]}${withZeros(payload.slice(1, 7))}${payload[7]}`;
  }
  if (PRODUCT_FORMATS.includes(format) && /^\d{12,13}$/.test(payload)) {
    return payload.padStart(13, "0");
  }
}

/** UPC-E leaves out a run of zeros, and the last of its six digits says where. */
function withZeros(digits: string): string {
  const [kept, last] = [digits.slice(0, 5), Number(digits[5])];
  if (last <= 2) return `${kept.slice(0, 2)}${last}0000${kept.slice(2)}`;
  if (last <= 4) return `${kept.slice(0, last)}00000${kept.slice(last)}`;
  return `${kept}0000${last}`;
}
