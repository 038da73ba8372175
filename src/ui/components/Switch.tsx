import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { colors, motion, radius, TOUCH_TARGET } from "../tokens";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** Material 3's switch. Paper draws the older, thinner one. */
export function Switch({ label, on, onChange }: Props): ReactNode {
  const slide = {
    transitionProperty: "transform",
    transitionDuration: useReducedMotion() ? 0 : motion.quick,
  } as const;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.target}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, on ? styles.thumbOn : styles.thumbOff, slide]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 60,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    // Lines the track up with the margin, and not the target around it.
    marginHorizontal: -4,
    borderRadius: radius.round,
  },
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.round },
  thumbOn: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 22 }, { scale: 1 }],
  },
  thumbOff: {
    backgroundColor: colors.outline,
    transform: [{ translateX: 2 }, { scale: 2 / 3 }],
  },
});
