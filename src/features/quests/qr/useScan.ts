import { useEffect, useRef, useState } from "react";

import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";

/** Outlasts the frames in which an unsteady hand loses the code. */
const WRONG_LINGERS_MS = 2 * SECOND_MS;

interface Scan {
  isWrong: boolean;
  onCodes(payloads: string[]): void;
}

/** Turns a stream of frames into one match, or one steady "Wrong code". */
export function useScan(wanted: string | undefined, onMatch: () => void): Scan {
  const { clock, feedback } = useDevice();
  const [isWrong, setIsWrong] = useState(false);
  const hasMatched = useRef(false);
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

  function onCodes(payloads: string[]): void {
    if (hasMatched.current || payloads.length === 0) return;
    hasMatched.current = payloads.some((payload) => payload === wanted);
    if (hasMatched.current) onMatch();
    else showWrong();
  }

  return { isWrong, onCodes };
}
