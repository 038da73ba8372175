import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { type ColorName, colors } from "../tokens";
import { DAYLIGHT } from "./daylight";
import { SkyWash } from "./SkyWash";
import { GLOW, Sun } from "./Sun";

const STAGES = Object.values(DAYLIGHT);
/** At each stage: how far the sun's centre is below the horizon, in suns. */
const SUN_DEPTH = [0.42, 0.12, 0.02, -0.9];
const SUN_OPACITY = [0.35, 1, 1, 1];
const HORIZON_CURVE = 14;

interface Props {
  /** From night at 0 to day at 1. A shared value moves on the UI thread. */
  progress: number | SharedValue<number>;
  sunSize: number;
  /** The sun's place from left to right. */
  sunAt?: `${number}%`;
  ground?: ColorName;
  /** How much ground shows below the horizon's curve. */
  groundHeight?: number;
}

/** Gradient, sun and horizon, filling the parent. */
export function Sky({
  progress,
  sunSize,
  sunAt = "50%",
  ground = "background",
  groundHeight = 0,
}: Props): ReactNode {
  const sunrise = useAnimatedStyle(() => {
    const light = typeof progress === "number" ? progress : progress.get();
    return {
      opacity: interpolate(light, STAGES, SUN_OPACITY),
      transform: [
        { translateY: sunSize * interpolate(light, STAGES, SUN_DEPTH) },
      ],
    };
  });
  const glowRadius = (sunSize * GLOW) / 2;
  const onHorizon = {
    left: sunAt,
    marginLeft: -glowRadius,
    bottom: groundHeight + HORIZON_CURVE - glowRadius,
  };

  return (
    <View aria-hidden style={styles.picture}>
      <View style={styles.sky}>
        {typeof progress === "number" ? (
          <SkyWash progress={progress} />
        ) : (
          STAGES.map((stage) => (
            <FadingWash key={stage} stage={stage} progress={progress} />
          ))
        )}
        <Animated.View style={[styles.sun, onHorizon, sunrise]}>
          <Sun size={sunSize} />
        </Animated.View>
      </View>
      <Svg
        width="100%"
        height={HORIZON_CURVE + 1}
        viewBox="0 0 100 15"
        preserveAspectRatio="none"
        style={styles.horizon}
      >
        <Path d="M0 14Q50 -14 100 14V15H0Z" fill={colors[ground]} />
      </Svg>
      <View
        style={[
          styles.ground,
          { height: groundHeight + 2, backgroundColor: colors[ground] },
        ]}
      />
    </View>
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

const styles = StyleSheet.create({
  picture: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  sky: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  sun: { position: "absolute" },
  horizon: { position: "relative" },
  // Overlaps both neighbours, so that rounding lets no line of sky through.
  ground: { marginVertical: -1 },
});
