import { useEffect, useEffectEvent, useState } from "react";

import type { Cancel, Device } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";

const OPENING_LIMIT_MS = 5 * SECOND_MS;

/** Whether the camera has opened, and the way to say that it has. */
export function useOpening(onTooLate: () => void): [boolean, () => void] {
  const device = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const giveUp = useEffectEvent(onTooLate);

  useEffect(() => {
    if (!isOpen)
      return afterTimeInSight(device, OPENING_LIMIT_MS, () => giveUp());
  }, [device, isOpen]);

  return [isOpen, () => setIsOpen(true)];
}

/** Android gives no pictures to an app out of sight, so that time is not counted. */
function afterTimeInSight(
  { clock, display }: Device,
  delayMs: number,
  callback: () => void,
): Cancel {
  let leftMs = delayMs;
  let pause: Cancel | undefined;

  function count(visible: boolean): void {
    pause?.();
    if (!visible) return;
    const startedAt = clock.monotonic();
    const cancelTimer = clock.after(leftMs, callback);
    pause = () => {
      cancelTimer();
      leftMs -= clock.monotonic() - startedAt;
      pause = undefined;
    };
  }

  count(true);
  const unsubscribe = display.onVisibilityChange(count);
  return () => {
    unsubscribe();
    pause?.();
  };
}
