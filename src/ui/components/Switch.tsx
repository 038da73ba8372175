import { type ReactNode, useMemo } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { useGlide } from "#/hooks/useGlide";

import { colors, motion, radius, TOUCH_TARGET } from "../tokens";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "style"> {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  /** Lies over the switch, whose taps pass through it. */
  children?: ReactNode;
}

/** Material 3's switch. Paper draws the older, thinner one. */
export function Switch({
  label,
  on,
  onChange,
  style,
  children,
}: Props): ReactNode {
  const slide = useGlide(on ? 1 : 0, motion.quick);
  const transform = useMemo(() => {
    const between = (...outputRange: number[]) =>
      slide.interpolate({ inputRange: [0, 1], outputRange });
    return [{ translateX: between(2, 22) }, { scale: between(2 / 3, 1) }];
  }, [slide]);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.target, style]}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, on && styles.thumbOn, { transform }]}
        />
      </View>
      {children}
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
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
});
