import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { hourOnDial } from "#/core/time/timeText";
import { twoDigits } from "#/core/time/wallClock";
import {
  DIAL_SIZE,
  type DialFace,
  handFor,
  MARK_SIZE,
  marksOn,
  valueAt,
} from "#/features/alarms/services/dialGeometry";
import { useGuardedPress } from "#/ui/components/DoubleTapGuard";
import { Text } from "#/ui/components/Text";
import { colors, radius } from "#/ui/tokens";

const CENTRE = DIAL_SIZE / 2;

interface Props {
  face: DialFace;
  value: number;
  onChange(value: number): void;
  onRelease?(): void;
}

/** Material's clock face, for fingers. The typed fields serve everyone else. */
export function Dial({ face, value, onChange, onRelease }: Props): ReactNode {
  const release = useGuardedPress(() => onRelease?.());
  const finger = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ x, y }) => onChange(valueAt(face, x, y)),
    onUpdate: ({ x, y }) => onChange(valueAt(face, x, y)),
    onFinalize: ({ absoluteX: pageX, absoluteY: pageY }) =>
      release({ nativeEvent: { pageX, pageY } }),
  });

  function placeOf(mark: number): ViewStyle {
    const { angle, reach } = handFor(face, mark);
    return {
      left: CENTRE + reach * Math.sin(angle) - MARK_SIZE / 2,
      top: CENTRE - reach * Math.cos(angle) - MARK_SIZE / 2,
    };
  }

  const { angle, reach } = handFor(face, value);
  return (
    <GestureDetector gesture={finger}>
      <View aria-hidden style={styles.face}>
        <View
          style={[styles.pivot, { transform: [{ rotate: `${angle}rad` }] }]}
        >
          <View style={[styles.hand, { height: reach }]} />
        </View>
        <View style={[styles.mark, styles.knob, placeOf(value)]} />
        {marksOn(face).map((mark) => (
          <View key={mark} style={[styles.mark, placeOf(mark)]}>
            <Text
              color={mark === value ? "onPrimary" : "text"}
              allowFontScaling={false}
            >
              {face === "hours12" ? hourOnDial(mark) : twoDigits(mark)}
            </Text>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  face: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  pivot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  hand: {
    position: "absolute",
    left: 3,
    bottom: 4,
    width: 2,
    backgroundColor: colors.primary,
  },
  mark: {
    position: "absolute",
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  knob: { borderRadius: radius.round, backgroundColor: colors.primary },
});
