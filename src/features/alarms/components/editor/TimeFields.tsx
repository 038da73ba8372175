import equal from "fast-deep-equal";
import { type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import {
  runsIntoMinutes,
  tidied,
  type TimePart,
  typedInHour,
  typedInMinute,
  type TypedTime,
  withPeriod,
} from "#/features/alarms/services/typedTime";
import { Text } from "#/ui/components/Text";
import { colors, radius } from "#/ui/tokens";
import { typography } from "#/ui/typography";

import { PeriodChoice, useDigitVariant } from "./PeriodChoice";

interface Props {
  time: TypedTime;
  wrong: TimePart[];
  focused: TimePart | null;
  onFocus(part: TimePart | null): void;
  onChange(time: TypedTime): void;
}

export function TimeFields({
  time,
  wrong,
  focused,
  onFocus,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const minuteField = useRef<TextInput>(null);
  const digits = useDigitVariant();
  // The typing has run from Hour into Minute, where it goes on at the end.
  const [ranOn, setRanOn] = useState(false);
  const { length } = time.minute;

  useLayoutEffect(() => {
    if (ranOn) minuteField.current?.focus();
  }, [ranOn]);

  function typeHour(text: string): void {
    setRanOn(runsIntoMinutes(text));
    onChange(typedInHour(time, text));
  }

  function leave(part: TimePart): void {
    if (part === "hour" && ranOn) return;
    setRanOn(false);
    onFocus(null);
    // The focus may be going to the other field, where new text would undo the selection.
    const other = part === "hour" ? "minute" : "hour";
    const neat = { ...tidied(time), [other]: time[other] };
    if (!equal(neat, time)) onChange(neat);
  }

  const field = (part: TimePart): TextInputProps => ({
    "aria-label": t(`editor.${part}`),
    value: time[part],
    inputMode: "numeric",
    selectTextOnFocus: part === "hour" || !ranOn,
    allowFontScaling: false,
    cursorColor: colors.primary,
    onFocus: () => onFocus(part),
    onBlur: () => leave(part),
    style: [
      typography[digits],
      styles.field,
      focused === part && styles.focused,
      wrong.includes(part) && styles.wrong,
    ],
  });

  return (
    <View style={styles.row}>
      <TextInput
        {...field("hour")}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={typeHour}
        onSubmitEditing={() => minuteField.current?.focus()}
      />
      <Text aria-hidden variant={digits}>
        :
      </Text>
      <TextInput
        ref={minuteField}
        {...field("minute")}
        selection={
          time.takesFourthDigit ? { start: length, end: length } : undefined
        }
        onChangeText={(text) => onChange(typedInMinute(time, text))}
      />
      {time.period && (
        <PeriodChoice
          period={time.period}
          onChange={(period) => onChange(withPeriod(time, period))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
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
