import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clockReadingAtom } from "#/atoms/clock";
import { scheduleText } from "#/core/text/alarmText";
import { dateOn } from "#/core/time/wallClock";
import type { AlarmForm } from "#/features/alarms/hooks/useAlarmForm";
import { awaitsDate } from "#/features/alarms/services/scheduleEdits";
import { readTime } from "#/features/alarms/services/typedTime";
import { AfterFirstFrame } from "#/ui/components/AfterFirstFrame";
import { Card } from "#/ui/components/Card";
import { FieldError } from "#/ui/components/FieldError";
import { Row } from "#/ui/components/Row";
import { spacing } from "#/ui/tokens";

import { SchedulePage } from "../schedule/SchedulePage";
import { RepeatDays } from "./RepeatDays";
import { TimeEntry } from "./TimeEntry";

interface Props {
  form: AlarmForm;
  triedToSave: boolean;
  /** Opens on the Schedule page, which asks for a date. */
  needsDate: boolean;
}

/** When the alarm rings: its time, its weekdays and the way to every other schedule. */
export function TimeCard({ form, triedToSave, needsDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { alarm, errors, edit } = form;
  const { local, firstWeekday } = useAtomValue(clockReadingAtom);
  const [page, setPage] = useState<"schedule" | "newDate" | null>(
    needsDate ? "newDate" : null,
  );
  // An alarm added for today opens at a time that may have passed.
  const isUntouched = form.kind === "new" && !form.hasChanges && !triedToSave;

  return (
    <Card>
      <View style={styles.time}>
        <TimeEntry
          time={form.time}
          submitted={triedToSave}
          onChange={form.editTime}
        />
      </View>
      <AfterFirstFrame>
        {/* One stray tap on a weekday would cost the whole pattern. */}
        {!alarm.rotation && (
          <View style={styles.days}>
            <RepeatDays days={alarm.repeatDays} onChange={form.editWeekdays} />
          </View>
        )}
        <Row
          icon="calendar-month-outline"
          title={t("schedule.title")}
          detail={
            awaitsDate(alarm)
              ? t("schedule.nothingAhead")
              : scheduleText(alarm, firstWeekday, dateOn(local.day))
          }
          onPress={() => setPage("schedule")}
        />
        {readTime(form.time) && !isUntouched && (
          <FieldError message={errors.schedule} style={styles.error} />
        )}
      </AfterFirstFrame>
      {page && (
        <SchedulePage
          alarm={alarm}
          needsDate={page === "newDate"}
          onChange={edit}
          onClose={() => setPage(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { paddingTop: spacing.base, paddingBottom: spacing.sm },
  days: { paddingTop: spacing.xs },
  error: { paddingHorizontal: spacing.base, paddingBottom: spacing.md },
});
