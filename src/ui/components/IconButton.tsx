import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import { type ColorName, radius, TOUCH_TARGET } from "../tokens";
import { Icon, type IconName } from "./Icon";
import { type TouchableProps, useRipple } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = "text",
  role,
  repeatable,
  onPress,
  style,
  ...props
}: Props): ReactNode {
  const drawIcon = (): ReactNode => (
    <Icon name={icon} color={props.disabled ? "track" : color} />
  );
  return (
    <PaperIconButton
      icon={drawIcon}
      aria-label={label}
      // The target is large already. More would reach into its neighbour's.
      hitSlop={0}
      {...useRipple({ role, repeatable, onPress })}
      {...props}
      style={[styles.button, style]}
      contentStyle={styles.target}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: 0,
    borderRadius: radius.round,
  },
  target: { borderRadius: radius.round },
});
