import { type ReactNode, useMemo, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { useGlide } from "#/hooks/useGlide";

import { colors, motion, radius, TOUCH_TARGET } from "../tokens";
import { Touchable, type TouchableProps } from "./Touchable";

const OFF = { translateX: 2, scale: 2 / 3 };
const ON = { translateX: 22, scale: 1 };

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
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.target, style]}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <Thumb on={on} />
      </View>
      {children}
    </Touchable>
  );
}

/** It is a plain view until its first move, since most switches never make one. */
function Thumb({ on }: Pick<Props, "on">): ReactNode {
  const [wasOnAtFirst] = useState(on);
  const [hasMoved, setMoved] = useState(false);
  if (!hasMoved && on !== wasOnAtFirst) setMoved(true);
  if (hasMoved) return <GlidingThumb on={on} />;
  const { translateX, scale } = on ? ON : OFF;
  const transform = [{ translateX }, { scale }];
  return <View style={[styles.thumb, on && styles.thumbOn, { transform }]} />;
}

function GlidingThumb({ on }: Pick<Props, "on">): ReactNode {
  const slide = useGlide(Number(on), motion.quick, Number(!on));
  const transform = useMemo(() => {
    const glide = (name: keyof typeof ON) =>
      slide.interpolate({
        inputRange: [0, 1],
        outputRange: [OFF[name], ON[name]],
      });
    return [{ translateX: glide("translateX") }, { scale: glide("scale") }];
  }, [slide]);
  return (
    <Animated.View
      style={[styles.thumb, on && styles.thumbOn, { transform }]}
    />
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
