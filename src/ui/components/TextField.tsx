import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { characterCount } from "#/core/text/userText";

import { colors, spacing, TOUCH_TARGET } from "../tokens";
import { typography } from "../typography";
import { Card } from "./Card";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props extends TextInputProps {
  icon: IconName;
  label: string;
  value: string;
  /** Shown as a count. Longer text is kept, for the form to refuse. */
  limit: number;
  error: string | undefined;
}

export function TextField({
  icon,
  label,
  limit,
  error,
  ...input
}: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const length = characterCount(input.value);
  return (
    <Card
      style={[styles.card, focused && styles.focused, !!error && styles.wrong]}
    >
      <View style={styles.row}>
        <Icon name={icon} />
        <View style={styles.field}>
          <Text aria-hidden variant="caption" color="muted">
            {label}
          </Text>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.outline}
            cursorColor={colors.primary}
            returnKeyType="done"
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...input}
            style={styles.input}
          />
        </View>
        <Text
          variant="caption"
          color={length > limit ? "error" : "muted"}
          tabular
          maxFontSizeMultiplier={1.3}
        >
          {length}/{limit}
        </Text>
      </View>
      <FieldError message={error} style={styles.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.base - 2,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  wrong: { borderColor: colors.error },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.base },
  field: { flex: 1 },
  // Reaches up over its label, so that a tap there starts typing too.
  input: {
    ...typography.body,
    minHeight: TOUCH_TARGET,
    marginTop: -20,
    padding: 0,
    paddingTop: 20,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  error: { paddingVertical: spacing.xs },
});
