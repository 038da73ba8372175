import type { ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { colors } from "../tokens";
import { type Press, useGuardedPress } from "./DoubleTapGuard";

export interface TouchableProps extends Omit<
  PressableProps,
  | "children"
  | "style"
  | "disabled"
  | "onPress"
  | "onPressIn"
  | "onPressOut"
  | "onLongPress"
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
  /** Takes fast taps, as a number key does. It must reveal nothing. */
  repeatable?: boolean;
  onPress(): void;
}

type Behaviour = Pick<TouchableProps, "role" | "repeatable" | "onPress">;

interface RippleProps extends Pick<PressableProps, "role"> {
  borderless: true;
  rippleColor: string;
  underlayColor: string;
  onPress(press: Press): void;
}

/** The props that make each of Paper's touchables behave alike. */
export function useRipple({
  role = "button",
  repeatable,
  onPress,
}: Behaviour): RippleProps {
  const guardedPress = useGuardedPress(onPress);
  return {
    role,
    // Paper's word for a ripple that keeps within rounded corners.
    borderless: true,
    rippleColor: colors.pressed,
    underlayColor: colors.pressed,
    onPress: repeatable ? () => onPress() : guardedPress,
  };
}

/** Whatever can be tapped. */
export function Touchable({
  children,
  role,
  repeatable,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <TouchableRipple {...useRipple({ role, repeatable, onPress })} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
