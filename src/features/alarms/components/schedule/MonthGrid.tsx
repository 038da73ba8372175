import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clockReadingAtom } from "#/atoms/clock";
import {
  dateText,
  monthAndYearText,
  weekdayName,
  weekFrom,
} from "#/core/time/timeText";
import { dateOn, fieldsOf, type LocalDate } from "#/core/time/wallClock";
import { monthFrom, weeksOf } from "#/features/alarms/services/months";
import { IconButton } from "#/ui/components/IconButton";
import { Text } from "#/ui/components/Text";
import { spacing, TOUCH_TARGET } from "#/ui/tokens";

import { DayCell, type DayMark } from "./DayCell";

interface Props {
  /** A day of the month that shows first. */
  opensAt: LocalDate;
  /** Days before `first` and after `last` are disabled. */
  first: LocalDate;
  last: LocalDate;
  markOf(date: LocalDate): DayMark | undefined;
  onPress(date: LocalDate): void;
}

export function MonthGrid({
  opensAt,
  first,
  last,
  markOf,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { local, firstWeekday } = useAtomValue(clockReadingAtom);
  const [month, setMonth] = useState(monthFrom(opensAt, 0));
  const today = dateOn(local.day);

  function cell(date: LocalDate | null, column: number): ReactNode {
    if (!date) return <View key={column} style={styles.column} />;
    const disabled = date < first || date > last;
    const mark = disabled ? undefined : markOf(date);
    const fields = fieldsOf(date);
    const name = dateText(fields);
    return (
      <DayCell
        key={column}
        dayOfMonth={fields.dayOfMonth}
        label={mark ? t(`schedule.marks.${mark}`, { date: name }) : name}
        mark={mark}
        isToday={date === today}
        disabled={disabled}
        onPress={() => onPress(date)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <Text
          role="heading"
          aria-live="polite"
          variant="action"
          maxFontSizeMultiplier={1.3}
          style={styles.month}
        >
          {monthAndYearText(fieldsOf(month))}
        </Text>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t("schedule.previousMonth")}
          disabled={month <= first}
          onPress={() => setMonth(monthFrom(month, -1))}
        />
        <IconButton
          repeatable
          icon="chevron-right"
          label={t("schedule.nextMonth")}
          disabled={monthFrom(month, 1) > last}
          onPress={() => setMonth(monthFrom(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekFrom(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {weekdayName(weekday, "initial")}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeksOf(month, firstWeekday).map((week, row) => (
          <View key={row} style={styles.row}>
            {week.map(cell)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.sm },
  row: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1, marginLeft: spacing.sm },
  column: { flex: 1 },
  // As tall as the longest month, so that the arrows stay under the finger.
  weeks: { height: 6 * TOUCH_TARGET, marginTop: spacing.xs },
});
