import { type ReactNode, useRef, useState } from "react";
import { AccessibilityInfo, Animated, StyleSheet, View } from "react-native";

import { Icon } from "#/ui/components/Icon";
import { colors, motion, radius, spacing } from "#/ui/tokens";

import { SwipeSensor } from "./SwipeSensor";

const DELETING_DISTANCE = 96;

export interface Swipe {
  /** Goes inside each control on which a swipe can start. */
  sensor: ReactNode;
  /** A mouse ends its swipe with a click, which must press nothing. */
  isUnderWay(): boolean;
}

interface Props {
  /** Resolves to false if the row is still there, and must spring back. */
  onDelete(): Promise<boolean>;
  children(swipe: Swipe): ReactNode;
}

/**
 * The gesture library is slow to load. A sensor inside the row, unlike one
 * around it, can be added after the first layout without mounting it again.
 */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const [offset] = useState(() => new Animated.Value(0));
  const [isLaidOut, setLaidOut] = useState(false);
  const [binShows, setBinShows] = useState(false);
  const isSwiping = useRef(false);

  function start(): void {
    isSwiping.current = true;
    setBinShows(true);
  }

  async function release(distance: number): Promise<void> {
    requestAnimationFrame(() => (isSwiping.current = false));
    if (Math.abs(distance) >= DELETING_DISTANCE && (await onDelete())) return;
    const isStill = await AccessibilityInfo.isReduceMotionEnabled();
    Animated.timing(offset, {
      toValue: 0,
      duration: isStill ? 0 : motion.quick,
      useNativeDriver: true,
    }).start(({ finished }) => finished && setBinShows(false));
  }

  return (
    <View onLayout={isLaidOut ? undefined : () => setLaidOut(true)}>
      {binShows && (
        <View style={styles.bin}>
          <Icon name="trash-can-outline" color="text" />
          <Icon name="trash-can-outline" color="text" />
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX: offset }] }}>
        {children({
          sensor: isLaidOut && (
            <SwipeSensor offset={offset} onStart={start} onRelease={release} />
          ),
          isUnderWay: () => isSwiping.current,
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bin: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    // Inset, so that no red shows through the card's smoothed corners.
    margin: 1,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.errorContainer,
  },
});
