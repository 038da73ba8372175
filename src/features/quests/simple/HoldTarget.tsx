import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  type GestureTouchEvent,
  usePanGesture,
} from "react-native-gesture-handler";

import type { KeyStroke } from "#/core/device/Display";
import { useFocusKeys } from "#/hooks/useKeys";
import { useEveryPress } from "#/ui/components/DoubleTapGuard";
import { radius } from "#/ui/tokens";

import type { Hold } from "./hold";

/** How far outside the ring a trembling finger may drift. */
const DRIFT = 24;

interface Props {
  hold: Hold;
  seconds: number;
  size: number;
  children: ReactNode;
}

/** Turns fingers, the Space key and accessibility services into a hold. */
export function HoldTarget({
  hold,
  seconds,
  size,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  useEveryPress();
  const target = useRef<View>(null);
  useEffect(() => target.current?.focus(), []);

  const outsideBy = ({ x, y }: { x: number; y: number }): number =>
    Math.round(Math.hypot(x - size / 2, y - size / 2) - size / 2);

  const liftAll = ({ changedTouches }: GestureTouchEvent): void =>
    changedTouches.forEach(({ id }) => hold.lift(id));

  const fingers = usePanGesture({
    runOnJS: true,
    onTouchesDown: ({ changedTouches }) => {
      const finger = changedTouches.find((touch) => outsideBy(touch) <= DRIFT);
      if (finger) hold.press(finger.id);
    },
    onTouchesMove: ({ changedTouches }) => {
      for (const touch of changedTouches) {
        if (outsideBy(touch) > DRIFT) hold.lift(touch.id);
      }
    },
    onTouchesUp: liftAll,
    onTouchesCancel: liftAll,
  });

  // Android gives no view the focus until a key asks for it.
  const space = useFocusKeys([" "], onSpace, { startsFocused: true });

  // A repeat belongs to an earlier press, and each hold needs a fresh one.
  function onSpace({ action }: KeyStroke): void {
    if (action === "down") hold.press("key");
    if (action === "up") hold.lift("key");
  }

  return (
    <View
      ref={target}
      accessible
      role="button"
      tabIndex={0}
      aria-label={t("simple.control")}
      accessibilityHint={t("simple.hint", { seconds })}
      onClick={(event) => {
        if (!event.nativeEvent.pointerType) hold.activate();
      }}
      onFocus={space.onFocus}
      onBlur={() => {
        space.onBlur();
        hold.lift("key");
      }}
      style={styles.target}
    >
      <GestureDetector gesture={fingers}>
        <View>{children}</View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.round, cursor: "pointer" },
});
