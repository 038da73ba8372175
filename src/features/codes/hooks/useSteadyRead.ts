import { useRef } from "react";

import type { ScannedCode } from "#/core/device/Camera";
import { isSameCode } from "#/models/QrCode";

/** A blurred barcode can be misread, and a misread code would never match again. */
const AGREEING_READS = 3;

/** Returns a scanner's listener, which reports a code once enough reads in a row agree. */
export function useSteadyRead(
  onRead: (code: ScannedCode) => void,
): (codes: ScannedCode[]) => void {
  const runs = useRef<{ code: ScannedCode; reads: number }[]>([]);

  return (codes) => {
    runs.current = codes.map((code) => {
      const run = runs.current.find((each) => isSameCode(each.code, code));
      return { code, reads: (run?.reads ?? 0) + 1 };
    });
    const steady = runs.current.find(({ reads }) => reads === AGREEING_READS);
    if (steady) onRead(steady.code);
  };
}
