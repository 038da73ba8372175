import { useEffect } from "react";

import { useDevice } from "#/hooks/useDevice";

/** Holds the screen at this brightness. Unmounting gives the user's own back. */
export function useBrightness(level: number): void {
  const { display } = useDevice();
  useEffect(() => {
    display.setBrightness(level);
  }, [display, level]);
  useEffect(() => () => display.setBrightness(null), [display]);
}
