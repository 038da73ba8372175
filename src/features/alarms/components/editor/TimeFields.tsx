import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import type { DraftErrors } from "#/features/alarms/services/alarmDraft";
import { tidied, type TypedTime } from "#/features/alarms/services/typedTime";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";
import { typography } from "#/ui/typography";

import { PeriodChoice } from "./PeriodChoice";
import { useDigitVariant } from "./useDigitVariant";

export type TimePart = "hour" | "minute";

interface Props {
  time: TypedTime;
  errors: DraftErrors;
  focused: TimePart | null;
  onFocus(part: TimePart | null): void;
  onChange(time: TypedTime): void;
}

export function TimeFields({
  time,
  errors,
  focused,
  onFocus,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const minuteField = useRef<TextInput>(null);
  const digits = useDigitVariant();

  const field = (part: TimePart): TextInputProps => ({
    "aria-label": t(`editor.${part}`),
    value: time[part],
    inputMode: "numeric",
    selectTextOnFocus: true,
    allowFontScaling: false,
    cursorColor: colors.primary,
    onChangeText: (text) => onChange({ ...time, [part]: text }),
    onFocus: () => onFocus(part),
    onBlur: () => {
      onFocus(null);
      onChange(tidied(time));
    },
    style: [
      typography[digits],
      styles.field,
      focused === part && styles.focused,
      errors[part] !== undefined && styles.wrong,
    ],
  });

  return (
    <View style={styles.row}>
      <TextInput
        {...field("hour")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => minuteField.current?.focus()}
      />
      <Text aria-hidden variant={digits}>
        :
      </Text>
      <TextInput ref={minuteField} {...field("minute")} />
      {time.period && (
        <PeriodChoice
          period={time.period}
          onChange={(period) => onChange({ ...tidied(time), period })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.base,
  },
  field: {
    flex: 1,
    minWidth: 0,
    maxWidth: 120,
    height: 99,
    padding: 0,
    textAlign: "center",
    color: colors.text,
    borderWidth: 2,
    borderRadius: radius.medium,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  focused: {
    color: colors.onPrimaryContainer,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  wrong: { borderColor: colors.error },
});
