import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  Animated,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { Card } from "#/ui/components/Card";
import { Icon } from "#/ui/components/Icon";
import { Touchable } from "#/ui/components/Touchable";
import { colors, motion, radius, spacing } from "#/ui/tokens";

import { SwipeSensor } from "./SwipeSensor";

const DELETING_DISTANCE = 96;

interface Props {
  onPress(): void;
  /** Resolves to false if the row is still there, and must spring back. */
  onDelete(): Promise<boolean>;
  style: StyleProp<ViewStyle>;
  /** Lies over the card, and takes its own taps. */
  control: ReactNode;
  children: ReactNode;
}

/** A card that opens on a tap, and goes with a swipe either way. */
export function SwipeToDelete({
  onPress,
  onDelete,
  style,
  control,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [offset] = useState(() => new Animated.Value(0));
  // The gesture library loads once the list is laid out, and does not delay it.
  const [isLaidOut, setLaidOut] = useState(false);
  const [binShows, setBinShows] = useState(false);
  // A mouse ends its swipe with a click.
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
        <Card>
          <Touchable
            accessibilityActions={[
              { name: "delete", label: t("common.delete") },
            ]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === "delete") void onDelete();
            }}
            onPress={() => isSwiping.current || onPress()}
            style={style}
          >
            {children}
            {isLaidOut && (
              <SwipeSensor
                offset={offset}
                onStart={start}
                onRelease={release}
              />
            )}
          </Touchable>
          {control}
        </Card>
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
