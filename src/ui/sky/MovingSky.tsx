import type { ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { DAYLIGHT, STAGES, SUN_DEPTH, SUN_OPACITY } from "./daylight";
import { SkyWash } from "./SkyWash";
import { Sun } from "./Sun";

interface Props {
  progress: SharedValue<number>;
  sunSize: number;
  /** Puts the sun's centre on the horizon. */
  onHorizon: ViewStyle;
}

export function MovingSky({ progress, sunSize, onHorizon }: Props): ReactNode {
  const rising = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), STAGES, SUN_OPACITY),
    transform: [
      { translateY: sunSize * interpolate(progress.get(), STAGES, SUN_DEPTH) },
    ],
  }));
  return (
    <>
      {STAGES.map((stage) => (
        <FadingWash key={stage} stage={stage} progress={progress} />
      ))}
      <Animated.View style={[onHorizon, rising]}>
        <Sun size={sunSize} />
      </Animated.View>
    </>
  );
}

/** Gradients cannot be animated, so each stage fades in over the one before. */
function FadingWash({
  stage,
  progress,
}: {
  stage: number;
  progress: SharedValue<number>;
}): ReactNode {
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(
      progress.get(),
      [stage - DAYLIGHT.early, stage],
      [0, 1],
      "clamp",
    ),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <SkyWash progress={stage} />
    </Animated.View>
  );
}
