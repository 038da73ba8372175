import { type ReactNode, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { motion, spacing } from "../tokens";

interface Props extends ViewProps {
  /** How far below its place the view starts. */
  rise?: number;
}

/** Fades and lifts its children into place when it mounts. */
export function Appear({
  rise = spacing.base,
  style,
  ...props
}: Props): ReactNode {
  const shown = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    shown.set(withTiming(1, { duration: motion.calm, easing }));
  }, [shown]);
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  return <Animated.View {...props} style={[style, entrance]} />;
}
