import { useEffect } from "react";
import useLatestCallback from "use-latest-callback";

import { useDevice } from "./useDevice";

/** Calls back once, `delayMs` after mounting or after `restartOn` changes. */
export function useDelay(
  delayMs: number,
  callback: () => void,
  restartOn?: unknown,
): void {
  const { clock } = useDevice();
  const onTime = useLatestCallback(callback);
  useEffect(
    () => clock.after(delayMs, onTime),
    [clock, delayMs, onTime, restartOn],
  );
}
