import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors } from "../tokens";

/** Across and down in percent, then the radius. The middle is left for words. */
const STARS = [
  [8, 19, 1],
  [19, 31, 1.5],
  [27, 14, 0.8],
  [41, 23, 1.1],
  [55, 12, 1.4],
  [63, 28, 0.8],
  [76, 18, 1],
  [88, 27, 1.7],
  [95, 46, 0.9],
  [4, 52, 0.9],
  [12, 84, 1.3],
  [33, 95, 0.8],
  [68, 90, 1.1],
  [91, 80, 0.8],
] as const;

// One element for good, so that fading draws none of it again.
const field = (
  <Svg width="100%" height="100%">
    {STARS.map(([x, y, size]) => (
      <Circle
        key={x}
        cx={`${x}%`}
        cy={`${y}%`}
        r={size}
        fill={colors.text}
        fillOpacity={size / 2}
      />
    ))}
  </Svg>
);

/** Scattered over the upper half of the parent. */
export function Stars({ opacity }: { opacity: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.stars, { opacity }]}>
      {field}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { ...StyleSheet.absoluteFill, bottom: "50%", pointerEvents: "none" },
});
