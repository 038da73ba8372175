import { useEffect, useRef, useState } from "react";

import type { ScannedCode } from "#/core/device/Camera";
import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";
import { type CodeContent, isSameCode } from "#/models/QrCode";

/** Outlasts the frames in which an unsteady hand loses the code. */
const WRONG_LINGERS_MS = 2 * SECOND_MS;

interface Listeners {
  onMatch(): void;
  /** A wrong code other than the last one seen. */
  onNewWrongCode?(): void;
}

interface Scan {
  isWrong: boolean;
  onScan(codes: ScannedCode[]): void;
}

/** Turns a stream of frames into one match, or one steady "Wrong code". */
export function useScan(
  wanted: CodeContent,
  { onMatch, onNewWrongCode }: Listeners,
): Scan {
  const { clock, feedback } = useDevice();
  const [isWrong, setIsWrong] = useState(false);
  const hasMatched = useRef(false);
  const lastSeen = useRef<ScannedCode[]>([]);
  const cancelClearing = useRef<Cancel>(null);
  useEffect(() => () => cancelClearing.current?.(), []);

  function showWrong(): void {
    if (cancelClearing.current) cancelClearing.current();
    else feedback.haptic("failure");
    setIsWrong(true);
    cancelClearing.current = clock.after(WRONG_LINGERS_MS, () => {
      cancelClearing.current = null;
      setIsWrong(false);
    });
  }

  function isNew(code: ScannedCode): boolean {
    return !lastSeen.current.some((seen) => isSameCode(seen, code));
  }

  function onScan(codes: ScannedCode[]): void {
    if (hasMatched.current) return;
    hasMatched.current = codes.some((code) => isSameCode(code, wanted));
    if (hasMatched.current) return onMatch();
    showWrong();
    // Of two codes that lie in view together, either may miss a frame.
    if (!codes.some(isNew)) return;
    lastSeen.current = codes;
    onNewWrongCode?.();
  }

  return { isWrong, onScan };
}
