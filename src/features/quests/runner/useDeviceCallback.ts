import { useCallback, useLayoutEffect, useRef, useState } from "react";

/**
 * A stable listener for a sensor, the camera or a key. React cannot see what
 * such a listener throws, so this passes it on to the nearest error boundary.
 */
export function useDeviceCallback<Values extends unknown[]>(
  listener: (...values: Values) => void,
): (...values: Values) => void {
  const [, rethrow] = useState<never>();
  const latest = useRef(listener);
  useLayoutEffect(() => {
    latest.current = listener;
  });

  return useCallback((...values) => {
    try {
      latest.current(...values);
    } catch (error) {
      rethrow(() => {
        throw error;
      });
    }
  }, []);
}
