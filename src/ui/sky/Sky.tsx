import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { type ColorName, colors } from "../tokens";
import { SUN_DEPTH, SUN_OPACITY, valueAt } from "./daylight";
import { MovingSky } from "./MovingSky";
import { SkyWash } from "./SkyWash";
import { GLOW, Sun } from "./Sun";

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
  const glowRadius = (sunSize * GLOW) / 2;
  const onHorizon: ViewStyle = {
    position: "absolute",
    left: sunAt,
    marginLeft: -glowRadius,
    bottom: HORIZON_CURVE - glowRadius,
  };
  const sun = { sunSize, onHorizon };

  return (
    <View aria-hidden style={styles.picture}>
      {/* Behind the ground, the sky would show as a fringe at rounded edges. */}
      <View style={[styles.sky, { bottom: groundHeight }]}>
        {typeof progress === "number" ? (
          <StillSky {...sun} progress={progress} />
        ) : (
          <MovingSky {...sun} progress={progress} />
        )}
      </View>
      <View style={styles.horizon}>
        <View style={[styles.globe, { backgroundColor: colors[ground] }]} />
      </View>
      <View
        style={[
          styles.ground,
          { height: groundHeight + 2, backgroundColor: colors[ground] },
        ]}
      />
    </View>
  );
}

/** Plain views, which mount fast and change in a single frame. */
function StillSky({
  progress,
  sunSize,
  onHorizon,
}: {
  progress: number;
  sunSize: number;
  onHorizon: ViewStyle;
}): ReactNode {
  const risen = {
    opacity: valueAt(progress, SUN_OPACITY),
    transform: [{ translateY: sunSize * valueAt(progress, SUN_DEPTH) }],
  };
  return (
    <>
      <SkyWash progress={progress} />
      <View style={[onHorizon, risen]}>
        <Sun size={sunSize} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  sky: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  horizon: { height: HORIZON_CURVE + 1, overflow: "hidden" },
  // The middle half of this ellipse's top falls by HORIZON_CURVE to each side.
  globe: {
    position: "absolute",
    left: "-50%",
    width: "200%",
    height: 15 * HORIZON_CURVE,
    borderRadius: "50%",
  },
  // Overlaps both neighbours, so that rounding lets no line of sky through.
  ground: { marginVertical: -1 },
});
