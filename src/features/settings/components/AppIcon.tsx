import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";
import { radius, sunColors } from "#/ui/tokens";

const SIZE = 104;

/** The launcher icon: a hold ring part of the way round the rising sun. */
export function AppIcon(): ReactNode {
  return (
    <View aria-hidden style={styles.tile}>
      <Sky
        progress={DAYLIGHT.dawn + 0.05}
        sunSize={38}
        ground="card"
        groundHeight={17}
      />
      <Svg viewBox="0 0 96 96" style={StyleSheet.absoluteFill}>
        <Path
          d="M19 59a29 29 0 0 1 51-17"
          fill="none"
          stroke={sunColors.top}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    overflow: "hidden",
    borderRadius: radius.sheet,
  },
});
