import type { Clock } from "../Clock";
import { cancelOf } from "./cancelOf";
import type { Spec } from "./specs/NativeRoustClock";

export function createClock(native: Spec): Clock {
  return {
    // eslint-disable-next-line no-restricted-syntax -- This is the device's clock.
    now: () => Date.now(),
    monotonic: () => native.monotonic(),
    offsetAt: (atMillis) => native.offsetAt(atMillis),
    after(delayMs, callback) {
      // Android runs no timer out of sight, where alarms still have to be armed.
      if (delayMs === 0) {
        const task = requestIdleCallback(() => callback());
        return () => cancelIdleCallback(task);
      }
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    uses24Hours: () => native.uses24Hours(),
    firstWeekday: () => native.firstWeekday(),
    onChange: (listener) => cancelOf(native.onChange(listener)),
  };
}
