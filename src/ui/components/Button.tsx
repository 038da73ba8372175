import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  type ColorName,
  colors,
  radius,
  spacing,
  TOUCH_TARGET,
} from "../tokens";
import { fonts, type TextVariant } from "../typography";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = {
  filled: { ground: colors.primary, ink: "onPrimary" },
  tonal: { ground: colors.secondaryContainer, ink: "onSecondaryContainer" },
  text: { ground: "transparent", ink: "primary" },
  plain: { ground: "transparent", ink: "text" },
  danger: { ground: "transparent", ink: "error" },
} satisfies Record<string, { ground: string; ink: ColorName }>;

const SIZES = {
  small: { minHeight: TOUCH_TARGET, inset: spacing.base, variant: "strong" },
  large: { minHeight: 56, inset: spacing.lg, variant: "action" },
  huge: { minHeight: 72, inset: spacing.lg, variant: "title" },
} satisfies Record<
  string,
  { minHeight: number; inset: number; variant: TextVariant }
>;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  size?: keyof typeof SIZES;
  maxTextScale?: number;
}

/** Unlike Paper's, its label wraps, so large text loses no words. */
export function Button({
  label,
  icon,
  tone = "filled",
  size = "small",
  maxTextScale,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { ground, ink } = TONES[tone];
  const { minHeight, inset, variant } = SIZES[size];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        { backgroundColor: ground, minHeight, paddingHorizontal: inset },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={22} color={ink} />}
      <Text
        variant={variant}
        color={ink}
        centered
        maxFontSizeMultiplier={maxTextScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1, fontFamily: fonts.semiBold, userSelect: "none" },
  disabled: { opacity: 0.4 },
});
