import { useEffect, useRef, useState } from "react";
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

  useEffect(() => {
    if (heading.current === target) return;
    heading.current = target;
    const move = (isReduced: boolean): void =>
      Animated.timing(value, {
        toValue: target,
        duration: isReduced ? 0 : durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    AccessibilityInfo.isReduceMotionEnabled().then(move, () => move(true));
  }, [value, target, durationMs]);

  return value;
}
