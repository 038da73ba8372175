import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { type ColorName, colors } from "#/ui/tokens";

const SIDE = 268;
const ARM = 40;

/** Clockwise from the top left, each a quarter turn on. */
const PLACES = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four brackets that show where to aim. */
export function Corners({ color }: { color: ColorName }): ReactNode {
  return (
    <View aria-hidden style={styles.square}>
      {PLACES.map((place, turns) => (
        <Svg
          key={turns}
          style={[styles.corner, place]}
          width={ARM}
          height={ARM}
        >
          <Path
            d="M2 38V22A20 20 0 0 1 22 2H38"
            transform={`rotate(${turns * 90} ${ARM / 2} ${ARM / 2})`}
            fill="none"
            stroke={colors[color]}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: SIDE, height: SIDE, maxWidth: "100%", flexShrink: 1 },
  corner: { position: "absolute" },
});
