import { type ReactNode, useRef, useState } from "react";
import { AccessibilityInfo, Animated, StyleSheet, View } from "react-native";

import { Card } from "#/ui/components/Card";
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
  onHeight(height: number): void;
  /** Resolves to false if the row is still there, and must spring back. */
  onDelete(): Promise<boolean>;
  children(swipe: Swipe): ReactNode;
}

/**
 * A card in a list. The gesture library is slow to load, and a sensor inside the
 * card, unlike one around it, can join after the first layout with no remount.
 */
export function SwipeToDelete({
  onHeight,
  onDelete,
  children,
}: Props): ReactNode {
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
    <View
      onLayout={({ nativeEvent }) => {
        setLaidOut(true);
        onHeight(nativeEvent.layout.height);
      }}
      style={styles.row}
    >
      {binShows && (
        <View style={styles.bin}>
          <Icon name="trash-can-outline" color="text" />
          <Icon name="trash-can-outline" color="text" />
        </View>
      )}
      <Card style={isLaidOut && { transform: [{ translateX: offset }] }}>
        {children({
          sensor: isLaidOut && (
            <SwipeSensor offset={offset} onStart={start} onRelease={release} />
          ),
          isUnderWay: () => isSwiping.current,
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  bin: {
    ...StyleSheet.absoluteFill,
    top: spacing.sm,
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
