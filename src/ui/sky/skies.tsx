import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { DAYLIGHT } from "./daylight";
import { SkyWash } from "./SkyWash";
import { Sun } from "./Sun";

const STAGES = Object.values(DAYLIGHT);
/** At each stage: how far the sun's centre is below the horizon, in suns. */
const SUN_DEPTH = [0.42, 0.12, 0.02, -0.9];
const SUN_OPACITY = [0.35, 1, 1, 1];

interface Props<Progress> {
  progress: Progress;
  sunSize: number;
  /** Puts the sun's centre on the horizon. */
  onHorizon: ViewStyle;
}

function risen(light: number, sunSize: number): ViewStyle {
  "worklet";
  return {
    opacity: interpolate(light, STAGES, SUN_OPACITY),
    transform: [
      { translateY: sunSize * interpolate(light, STAGES, SUN_DEPTH) },
    ],
  };
}

/** Plain views, which mount fast and change in a single frame. */
export function StillSky({
  progress,
  sunSize,
  onHorizon,
}: Props<number>): ReactNode {
  return (
    <>
      <SkyWash progress={progress} />
      <View style={[onHorizon, risen(progress, sunSize)]}>
        <Sun size={sunSize} />
      </View>
    </>
  );
}

export function MovingSky({
  progress,
  sunSize,
  onHorizon,
}: Props<SharedValue<number>>): ReactNode {
  const rising = useAnimatedStyle(() => risen(progress.get(), sunSize));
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
