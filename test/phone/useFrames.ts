import { useEffect, useEffectEvent } from "react";

import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";

/** A stand-in camera's frames. They follow the phone's clock, so skipping time is no stall. */
export function useFrames(isStreaming: boolean, onFrame: () => void): void {
  const { clock } = useDevice();
  const giveFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isStreaming) return;
    let cancel: Cancel;
    function stream(): void {
      giveFrame();
      cancel = clock.after(SECOND_MS, stream);
    }
    stream();
    return () => cancel();
  }, [clock, isStreaming]);
}
