import { type ReactNode, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

const SLOP = 10;

interface Props {
  /** Follows the finger, on the UI thread. */
  offset: Animated.Value;
  onStart(): void;
  /** A swipe that the system cancelled has no distance. */
  onRelease(distance: number): void;
}

/** Covers its parent and follows sideways drags. Taps and scrolls pass through. */
export function SwipeSensor({ offset, onStart, onRelease }: Props): ReactNode {
  const [follow] = useState(() =>
    Animated.event(
      [{ nativeEvent: { handlerData: { translationX: offset } } }],
      {
        useNativeDriver: true,
      },
    ),
  );
  const pan = usePanGesture({
    useAnimated: true,
    activeOffsetX: [-SLOP, SLOP],
    onActivate: onStart,
    onUpdate: follow,
    onDeactivate: ({ translationX, canceled }) =>
      onRelease(canceled ? 0 : translationX),
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} style={styles.fill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
