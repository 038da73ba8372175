import type { ReactNode } from "react";
import {
  type KeyEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { colors } from "../tokens";

export interface TouchableProps extends Omit<
  PressableProps,
  "children" | "style" | "onPress"
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Whatever can be tapped. It shows Material's state layer while pressed. */
export function Touchable({
  children,
  style,
  role = "button",
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // Pressable takes Space on buttons alone, but switches and tabs need it too.
  function pressOnSpace(event: KeyEvent): void {
    if (role === "button" || event.nativeEvent.key !== " ") return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      {...props}
      style={[styles.clipped, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={styles.stateLayer} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: "hidden" },
  stateLayer: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.pressed,
    pointerEvents: "none",
  },
});
