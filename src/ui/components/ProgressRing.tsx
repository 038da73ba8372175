import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
} from "react-native-reanimated";
import Svg, { Circle, G } from "react-native-svg";

import { colors, radius } from "../tokens";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE = 12;

interface Props {
  size: number;
  /** From 0 to 1, drawn on the UI thread. */
  progress: SharedValue<number>;
  /** Fills the disc inside the ring. Without it, the ring is open. */
  children?: ReactNode;
}

export function ProgressRing({ size, progress, children }: Props): ReactNode {
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - STROKE / 2 };
  const length = 2 * Math.PI * circle.r;
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // An arc of no length would still show its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <G
          fill="none"
          strokeWidth={STROKE}
          transform={`rotate(-90 ${middle} ${middle})`}
        >
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            animatedProps={arc}
          />
        </G>
      </Svg>
      {children && <View style={styles.disc}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    ...StyleSheet.absoluteFill,
    margin: 2 * STROKE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
