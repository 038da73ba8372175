import { type ReactNode, useMemo } from "react";
import { Animated, type ViewProps } from "react-native";

import { useGlide } from "#/hooks/useGlide";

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
  const opacity = useGlide(1, motion.calm, 0);
  const translateY = useMemo(
    () => opacity.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] }),
    [opacity, rise],
  );
  return (
    <Animated.View
      collapsable={false}
      {...props}
      style={[style, { opacity, transform: [{ translateY }] }]}
    />
  );
}
