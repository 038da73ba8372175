import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip as PaperChip } from "react-native-paper";

import { colors, radius, spacing, TOUCH_TARGET } from "../tokens";
import { typography } from "../typography";
import { useGuardedPress } from "./DoubleTapGuard";

const DRAWN_HEIGHT = 36;
const LINE_HEIGHT = 20;

interface Props {
  label: string;
  selected?: boolean;
  onPress(): void;
}

/** Its outline is drawn apart, so that the target can be taller than it. */
export function Chip({ label, selected, onPress }: Props): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={[styles.outline, selected && styles.selected]} />
      <PaperChip
        selected={selected}
        showSelectedCheck={false}
        rippleColor={colors.pressed}
        maxFontSizeMultiplier={1.5}
        onPress={useGuardedPress(onPress)}
        style={styles.chip}
        textStyle={styles.label}
      >
        {label}
      </PaperChip>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  outline: {
    ...StyleSheet.absoluteFill,
    marginVertical: (TOUCH_TARGET - DRAWN_HEIGHT) / 2,
    borderWidth: 1,
    borderRadius: radius.small,
    borderColor: colors.outline,
  },
  selected: {
    borderColor: colors.secondaryContainer,
    backgroundColor: colors.secondaryContainer,
  },
  chip: {
    borderWidth: 0,
    borderRadius: radius.small,
    backgroundColor: "transparent",
  },
  label: {
    ...typography.caption,
    lineHeight: LINE_HEIGHT,
    minWidth: TOUCH_TARGET - 2 * spacing.md,
    marginVertical: (TOUCH_TARGET - LINE_HEIGHT) / 2,
    marginLeft: spacing.md,
    marginRight: spacing.md,
    color: colors.text,
    textAlign: "center",
  },
});
