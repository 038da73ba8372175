import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { uses24HoursAtom } from "#/atoms/clock";
import { dayName } from "#/core/text/alarmText";
import { timeText } from "#/core/time/timeText";
import { dateOf, fieldsOf, type TimeOfDay } from "#/core/time/wallClock";
import { moveRingAtom } from "#/features/alarms/services/dayActions";
import { readTime, toTyped } from "#/features/alarms/services/typedTime";
import type { DayRing } from "#/features/alarms/services/week";
import { Button } from "#/ui/components/Button";
import { Card } from "#/ui/components/Card";
import { FieldError } from "#/ui/components/FieldError";
import { Sheet } from "#/ui/components/Sheet";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { TimeEntry } from "../editor/TimeEntry";

interface Props {
  ring: DayRing;
  onClose(): void;
}

export function MoveSheet({ ring, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const uses24Hours = useAtomValue(uses24HoursAtom);
  const move = useSetAtom(moveRingAtom);
  const [typed, setTyped] = useState(() =>
    toTyped(fieldsOf(ring.local), uses24Hours),
  );
  const [submitted, setSubmitted] = useState(false);
  const [hasPassed, setHasPassed] = useState(false);
  const { alarm } = ring;
  const date = dateOf(ring.local);

  async function moveTo(time: TimeOfDay | null): Promise<void> {
    setSubmitted(true);
    const outcome = time && (await move(ring, time));
    setHasPassed(outcome === "passed");
    if (outcome === "moved") onClose();
  }

  return (
    <Sheet
      title={t("week.move.title")}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t("week.move.action")}
          onPress={() => moveTo(readTime(typed))}
        />
      }
    >
      <View style={styles.form}>
        <Card style={styles.time}>
          <TimeEntry
            time={typed}
            submitted={submitted}
            onChange={(time) => {
              setTyped(time);
              setHasPassed(false);
            }}
          />
        </Card>
        <FieldError
          message={hasPassed ? t("week.move.passed") : undefined}
          style={styles.inset}
        />
        <Text variant="caption" color="muted" style={styles.inset}>
          {t("week.move.only", { date: dayName(date) })}
        </Text>
        {alarm.moves?.[date] !== undefined && (
          <Button
            tone="text"
            label={t("week.move.back", { time: timeText(alarm, uses24Hours) })}
            onPress={() => moveTo(alarm)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.sm },
  time: { marginHorizontal: spacing.sm, paddingVertical: spacing.base },
  inset: { paddingHorizontal: spacing.base },
});
