import { type ReactNode, useId } from "react";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Stop,
} from "react-native-svg";

import { colors, sunColors } from "../tokens";

/** How many times wider than the sun its glow is. */
export const GLOW = 2.8;

export function Sun({ size }: { size: number }): ReactNode {
  const glow = useId();
  const disc = useId();
  return (
    <Svg width={size * GLOW} height={size * GLOW} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={glow}>
          <Stop offset="0.3" stopColor={colors.primary} stopOpacity={0.45} />
          <Stop offset="0.65" stopColor={colors.primary} stopOpacity={0.16} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={disc} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sunColors.top} />
          <Stop offset="1" stopColor={sunColors.bottom} />
        </LinearGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${glow})`} />
      <Circle cx={50} cy={50} r={50 / GLOW} fill={`url(#${disc})`} />
    </Svg>
  );
}
