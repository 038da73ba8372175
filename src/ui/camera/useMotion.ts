import { useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";

import type { MotionSample } from "#/core/device/Motion";
import { uprightDetector } from "#/core/vision/handling";
import { useDevice } from "#/hooks/useDevice";

/** A camera can do without the accelerometer, so a fault there is only logged. */
export function useMotion(listener: (sample: MotionSample) => void): void {
  const { motion, log } = useDevice();
  const onSample = useLatestCallback(listener);

  useEffect(() => {
    function attempt<Result>(call: () => Result): Result | undefined {
      try {
        return call();
      } catch (error) {
        log.error("The camera could not follow the phone's motion", error);
      }
    }
    const stop = attempt(() =>
      motion.onSample((sample) => attempt(() => onSample(sample))),
    );
    return () => stop && attempt(stop);
  }, [motion, log, onSample]);
}

/** How many quarter turns clockwise put the camera's picture upright. */
export function useQuarterTurns(): number {
  const [quarterTurnsAt] = useState(uprightDetector);
  const [quarterTurns, setQuarterTurns] = useState(0);
  useMotion((sample) => setQuarterTurns(quarterTurnsAt(sample)));
  return quarterTurns;
}
