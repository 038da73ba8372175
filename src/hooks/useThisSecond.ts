import { useEffect, useState } from "react";

import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";

import { useDevice } from "./useDevice";

const wholeSecond = (atMillis: number): number =>
  atMillis - (atMillis % SECOND_MS);

/** When the current second began. It renders its caller once a second. */
export function useThisSecond(): number {
  const { clock } = useDevice();
  const [second, setSecond] = useState(() => wholeSecond(clock.now()));

  useEffect(() => {
    let cancelTick: Cancel;
    function tick(): void {
      const now = clock.now();
      setSecond(wholeSecond(now));
      cancelTick = clock.after(wholeSecond(now) + SECOND_MS - now, tick);
    }
    tick();
    return () => cancelTick();
  }, [clock]);

  return second;
}
