import type { Clock } from "#/core/device/Clock";
import type { Cancel } from "#/core/device/Device";

import { HOUR_MS, SECOND_MS } from "./units";

interface Retry {
  /** Runs the work again, after twice the last wait. Does nothing while waiting. */
  later(): void;
  /** The work has succeeded. */
  stop(): void;
}

export function createRetry(
  clock: Pick<Clock, "after">,
  work: () => void,
  longestWaitMs: number = HOUR_MS,
): Retry {
  let waitMs = SECOND_MS;
  let cancel: Cancel | null = null;
  return {
    later() {
      cancel ??= clock.after(waitMs, () => {
        cancel = null;
        waitMs = Math.min(2 * waitMs, longestWaitMs);
        work();
      });
    },
    stop() {
      cancel?.();
      cancel = null;
      waitMs = SECOND_MS;
    },
  };
}
