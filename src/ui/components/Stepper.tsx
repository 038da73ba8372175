import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Range } from "#/models/fields";

import { spacing } from "../tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
  label: string;
  value: number;
  /** The value in words, as in "8 days". */
  valueText?: string;
  range: Range;
  fewerLabel: string;
  moreLabel: string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  valueText,
  range,
  fewerLabel,
  moreLabel,
  onChange,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.controls}>
        <IconButton
          icon="minus-circle-outline"
          color="muted"
          repeatable
          label={fewerLabel}
          disabled={value <= range.min}
          onPress={() => onChange(value - 1)}
        />
        <Text
          variant="action"
          centered
          tabular
          aria-live="polite"
          style={styles.value}
        >
          {valueText ?? value}
        </Text>
        <IconButton
          icon="plus-circle-outline"
          color="muted"
          repeatable
          label={moreLabel}
          disabled={value >= range.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  label: { flexGrow: 1 },
  // The last icon lines up with the edge, and its target reaches past it.
  controls: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.md,
  },
  value: { minWidth: 28 },
});
