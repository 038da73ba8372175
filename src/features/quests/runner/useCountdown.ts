import { type Atom, useStore } from "jotai";
import { useLayoutEffect, useState } from "react";

import type { Cancel } from "#/core/device/Device";
import { SECOND_MS } from "#/core/time/units";
import { useDevice } from "#/hooks/useDevice";

/**
 * Whole seconds to a deadline on the monotonic clock. It is null until only
 * `lastMs` are left, and moving the deadline before then renders nothing.
 */
export function useCountdown(
  deadlineAtom: Atom<number | null>,
  lastMs = Infinity,
): number | null {
  const { clock } = useDevice();
  const store = useStore();
  const [seconds, setSeconds] = useState<number | null>(null);

  useLayoutEffect(() => {
    let cancelTimer: Cancel | undefined;
    function update(): void {
      cancelTimer?.();
      const deadline = store.get(deadlineAtom);
      if (deadline === null) return setSeconds(null);
      const leftMs = Math.max(0, Math.round(deadline - clock.monotonic()));
      if (leftMs > lastMs) {
        setSeconds(null);
        cancelTimer = clock.after(leftMs - lastMs, update);
      } else {
        setSeconds(Math.ceil(leftMs / SECOND_MS));
        if (leftMs === 0) return;
        cancelTimer = clock.after(leftMs % SECOND_MS || SECOND_MS, update);
      }
    }
    update();
    const unsubscribe = store.sub(deadlineAtom, update);
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [clock, store, deadlineAtom, lastMs]);

  return seconds;
}
