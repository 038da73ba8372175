import { useLayoutEffect, useRef, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";

/**
 * A value that follows `target` on the UI thread, or jumps under reduced motion.
 * The first screens move with this, so that they start without Reanimated.
 */
export function useGlide(
  target: number,
  durationMs: number,
  from = target,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  const heading = useRef(from);

  useLayoutEffect(() => {
    if (heading.current === target) return;
    let isWanted = true;
    function move(isReduced: boolean): void {
      // The native driver throws if its view has gone meanwhile.
      if (!isWanted) return;
      heading.current = target;
      Animated.timing(value, {
        toValue: target,
        duration: isReduced ? 0 : durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
    AccessibilityInfo.isReduceMotionEnabled().then(move, () => move(true));
    return () => void (isWanted = false);
  }, [value, target, durationMs]);

  return value;
}
