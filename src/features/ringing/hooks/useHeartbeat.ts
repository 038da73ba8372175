import { useLayoutEffect } from "react";

import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";

const BEAT_MS = 4 * SECOND_MS;

/**
 * Tells the phone that the caller is on screen and JavaScript still runs. Call
 * it inside the error boundary, so that a screen that has failed falls silent.
 */
export function useHeartbeat(): void {
  const { clock, display } = useDevice();
  // A layout effect also ends while Suspense hides the screen.
  useLayoutEffect(() => {
    let cancel: Cancel;
    function beat(): void {
      cancel = clock.after(BEAT_MS, beat);
      display.heartbeat();
    }
    beat();
    return () => cancel();
  }, [clock, display]);
}
