import { useEffect, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";

import type { CameraFailure } from "#/core/device/Camera";
import type { Cancel, Device } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";

const FRAMELESS_LIMIT_MS = 5 * SECOND_MS;

/** Fails a camera that gives no frame for 5 seconds, at first or at any time later. */
export function useFrameWatch(onFailure: (failure: CameraFailure) => void): {
  isOpen: boolean;
  onFrame(): void;
} {
  const device = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const watchdog = useRef<Watchdog>(null);
  const giveUp = useLatestCallback(() =>
    onFailure(isOpen ? "cameraStalled" : "cameraFailed"),
  );

  useEffect(() => {
    watchdog.current = startWatchdog(device, giveUp);
    return watchdog.current.stop;
  }, [device, giveUp]);

  function onFrame(): void {
    watchdog.current?.reset();
    if (!isOpen) setIsOpen(true);
  }
  return { isOpen, onFrame };
}

interface Watchdog {
  reset(): void;
  stop: Cancel;
}

/** Android gives no pictures to an app out of sight, so that time is not counted. */
function startWatchdog(
  { clock, display }: Device,
  onExpiry: () => void,
): Watchdog {
  let leftMs = FRAMELESS_LIMIT_MS;
  let countedUntil = clock.monotonic();
  let wasVisible = true;
  let cancelTimer: Cancel | undefined;

  function count(visible: boolean): void {
    cancelTimer?.();
    const now = clock.monotonic();
    if (wasVisible) leftMs -= now - countedUntil;
    countedUntil = now;
    wasVisible = visible;
    if (!visible) return;
    if (leftMs < 1) onExpiry();
    else cancelTimer = clock.after(leftMs, () => count(true));
  }

  count(true);
  const unsubscribe = display.onVisibilityChange(count);
  return {
    // Frames come 30 times a second, so the timer is left to run and find out.
    reset() {
      leftMs = FRAMELESS_LIMIT_MS;
      countedUntil = clock.monotonic();
    },
    stop() {
      unsubscribe();
      cancelTimer?.();
    },
  };
}
