import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, spacing, TOUCH_TARGET } from "../tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value;
  nameOf(value: Value): string;
  onChange(value: Value): void;
  vertical?: boolean;
}

/** One choice of a few. The segments wrap when large text needs the room. */
export function Segments<Value extends string | number>({
  label,
  values,
  chosen,
  nameOf,
  onChange,
  vertical,
}: Props<Value>): ReactNode {
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !vertical && styles.horizontal]}
    >
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChange(value)}
          style={[styles.segment, value === chosen && styles.chosen]}
        >
          <Text
            variant={value === chosen ? "label" : "caption"}
            color={value === chosen ? "text" : "muted"}
          >
            {nameOf(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The outline colour shows through the gaps as dividers.
  group: {
    gap: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.small,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
  },
  horizontal: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: TOUCH_TARGET / 2,
  },
  segment: {
    flexGrow: 1,
    minWidth: 54,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.secondaryContainer },
});
