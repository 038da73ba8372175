import { useEffect, useEffectEvent } from "react";

import { useDevice } from "./useDevice";

/** Calls back once, `delayMs` after mounting or after `restartOn` changes. */
export function useDelay(
  delayMs: number,
  callback: () => void,
  restartOn?: unknown,
): void {
  const { clock } = useDevice();
  const onTime = useEffectEvent(callback);
  useEffect(
    () => clock.after(delayMs, () => onTime()),
    [clock, delayMs, restartOn],
  );
}
