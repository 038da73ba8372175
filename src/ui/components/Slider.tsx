import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";

import { useFocusKeys } from "#/hooks/useKeys";
import type { Range } from "#/models/fields";

import { colors, radius, TOUCH_TARGET } from "../tokens";

interface Props {
  label: string;
  value: number;
  range: Range;
  step: number;
  onChange(value: number): void;
}

const KEYS = ["ArrowLeft", "ArrowRight", "Home", "End"];

const STEPS_BY_COMMAND: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  End: Infinity,
  decrement: -1,
  ArrowLeft: -1,
  Home: -Infinity,
};

/** The wrapper answers keyboards and screen readers, and tells the real value. */
export function Slider({
  label,
  value,
  range,
  step,
  onChange,
}: Props): ReactNode {
  function runCommand(command: string): void {
    const steps = STEPS_BY_COMMAND[command];
    if (steps) onChange(clamp(value + steps * step, range.min, range.max));
  }

  const keys = useFocusKeys(KEYS, ({ key, action }) => {
    if (action !== "up") runCommand(key);
  });

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={(event) =>
        runCommand(event.nativeEvent.actionName)
      }
      {...keys}
      style={styles.target}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbSize={20}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, borderRadius: radius.small },
  // This sizes a wrapper. Android's control has its height from `styles.xml`.
  slider: { height: TOUCH_TARGET },
});
