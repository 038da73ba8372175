import { type Atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { colors, motion, radius } from "#/ui/tokens";

import type { Drag } from "./drag";

const MAKING_WAY = {
  transitionProperty: "transform",
  transitionDuration: motion.quick,
} as const;

interface Props {
  index: number;
  dragAtom: Atom<Drag | null>;
  onHeight(height: number): void;
  children: ReactNode;
}

/** Moves a step's card during a drag, without drawing the card again. */
export function StepSlot({
  index,
  dragAtom,
  onHeight,
  children,
}: Props): ReactNode {
  const drag = useAtomValue(dragAtom);
  const isHeld = drag?.from === index;
  const glides = !useReducedMotion() && drag !== null && !isHeld;
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[
        { transform: [{ translateY: drag?.offsets[index] ?? 0 }] },
        isHeld && styles.held,
        glides && MAKING_WAY,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  held: {
    zIndex: 1,
    borderRadius: radius.medium,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});
