import { useState } from "react";
import useLatestCallback from "use-latest-callback";

/**
 * A stable listener for a sensor, the camera or a key. React cannot see what
 * such a listener throws, so this passes it on to the nearest error boundary.
 */
export function useDeviceCallback<Values extends unknown[]>(
  listener: (...values: Values) => void,
): (...values: Values) => void {
  const [, rethrow] = useState<never>();
  return useLatestCallback((...values: Values) => {
    try {
      listener(...values);
    } catch (error) {
      rethrow(() => {
        throw error;
      });
    }
  });
}
