import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { skyColors } from "../tokens";
import { colorAt } from "./daylight";

/** The sky's gradient alone, filling its parent. */
export function SkyWash({ progress }: { progress: number }): ReactNode {
  const id = useId();
  const band = (name: keyof typeof skyColors): string =>
    colorAt(progress, skyColors[name]);
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={band("top")} />
          <Stop offset="0.6" stopColor={band("middle")} />
          <Stop offset="1" stopColor={band("horizon")} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
