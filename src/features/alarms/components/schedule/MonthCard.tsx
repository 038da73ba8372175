import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { scheduleContextAtom } from "#/atoms/alarms";
import type { Scheduled } from "#/core/scheduling/upcoming";
import { dateOf, type LocalDate } from "#/core/time/wallClock";
import {
  dayMark,
  firstDateFor,
  firstRing,
  lastDateFrom,
  todayIn,
  withDayToggled,
} from "#/features/alarms/services/scheduleEdits";
import { MAX_DATES, repeats } from "#/models/Alarm";
import { Card } from "#/ui/components/Card";
import { FieldError } from "#/ui/components/FieldError";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { MonthGrid } from "./MonthGrid";

interface Props {
  alarm: Scheduled;
  onChange(alarm: Scheduled): void;
}

/** The days on which the alarm will ring. A tap skips or adds one. */
export function MonthCard({ alarm, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const context = useAtomValue(scheduleContextAtom);
  const [refusedMore, setRefusedMore] = useState(false);
  const first = firstDateFor(alarm, context);
  const next = firstRing(alarm, context);

  function toggle(date: LocalDate): void {
    const edited = withDayToggled(alarm, date, context);
    const { dates = [] } = edited;
    const isOneTooMany = dates.length > MAX_DATES && dates.includes(date);
    setRefusedMore(isOneTooMany);
    if (!isOneTooMany) onChange(edited);
  }

  return (
    <Card style={styles.card}>
      <MonthGrid
        opensAt={next ? dateOf(next.local) : first}
        first={first}
        last={lastDateFrom(todayIn(context))}
        markOf={(date) => dayMark(alarm, date, context)}
        onPress={toggle}
      />
      {refusedMore ? (
        <FieldError
          message={t("schedule.errors.tooManyDates", { count: MAX_DATES })}
          style={styles.note}
        />
      ) : (
        <Text variant="caption" color="muted" centered style={styles.note}>
          {t(repeats(alarm) ? "schedule.repeatingHint" : "schedule.datedHint")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  note: { paddingHorizontal: spacing.base, paddingTop: spacing.xs },
});
