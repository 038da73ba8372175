import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, radius, TOUCH_TARGET } from "../tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = "text",
  style,
  ...props
}: Props): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} color={props.disabled ? "track" : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
