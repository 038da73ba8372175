import { useStore } from "jotai";
import { useEffect, useState } from "react";

import { lastInputAtAtom } from "#/atoms/ring";
import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";

import { IDLE_LIMIT_MS } from "../services/ringRules";

const WARNING_MS = 15 * SECOND_MS;

/** Null until the warning is due. Input before then renders nothing. */
export function useIdleCountdown(): number | null {
  const { clock } = useDevice();
  const store = useStore();
  const [seconds, setSeconds] = useState<number | null>(null);

  useEffect(() => {
    let cancelTimer: Cancel = () => {};
    function update(): void {
      cancelTimer();
      const idleMs = clock.monotonic() - store.get(lastInputAtAtom);
      const leftMs = IDLE_LIMIT_MS - idleMs;
      if (leftMs > WARNING_MS) {
        setSeconds(null);
        cancelTimer = clock.after(leftMs - WARNING_MS, update);
      } else if (leftMs > 0) {
        setSeconds(Math.ceil(leftMs / SECOND_MS));
        cancelTimer = clock.after(leftMs % SECOND_MS || SECOND_MS, update);
      }
    }
    update();
    const unsubscribe = store.sub(lastInputAtAtom, update);
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }, [clock, store]);

  return seconds;
}
