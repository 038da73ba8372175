import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { uses24HoursAtom } from "#/atoms/clock";
import { alarmName } from "#/core/text/alarmText";
import { isolated } from "#/core/text/userText";
import { timeText } from "#/core/time/timeText";
import { dateOf, localTime } from "#/core/time/wallClock";
import type { DayRing } from "#/features/alarms/services/week";
import { useDevice } from "#/hooks/useDevice";
import { isListed } from "#/models/Alarm";
import { Button } from "#/ui/components/Button";
import { ClockText } from "#/ui/components/ClockText";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

interface Props {
  ring: DayRing;
  onMove(): void;
  onSkipOrRestore(): void;
}

export function DayRingRow({
  ring: { alarm, local, atMillis, leftOut },
  onMove,
  onSkipOrRestore,
}: Props): ReactNode {
  const { t } = useTranslation();
  const uses24Hours = useAtomValue(uses24HoursAtom);
  const time = localTime(atMillis, useDevice().clock);
  const name = alarmName({ ...time, label: alarm.label }, uses24Hours);
  const action = leftOut ? "restore" : "skip";
  const note = leftOut
    ? t(`week.leftOut.${leftOut}`)
    : alarm.moves?.[dateOf(local)] &&
      t("week.move.from", { time: timeText(alarm, uses24Hours) });

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <ClockText
          time={time}
          variant="figure"
          color={leftOut ? "muted" : "text"}
        />
        <View style={styles.under}>
          <View style={styles.wrapping}>
            {alarm.label !== "" && (
              <Text color="muted">{isolated(alarm.label)}</Text>
            )}
            {note !== undefined && (
              <Text variant="caption" color="primary">
                {note}
              </Text>
            )}
          </View>
        </View>
      </View>
      <View style={styles.buttons}>
        {!leftOut && isListed(alarm) && (
          <Button
            tone="tonal"
            label={t("week.move.action")}
            aria-label={t("week.move.named", { name })}
            onPress={onMove}
          />
        )}
        <Button
          tone="tonal"
          label={t(`week.${action}`)}
          aria-label={t(`week.${action}Named`, { name })}
          onPress={onSkipOrRestore}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  words: { flexGrow: 1 },
  // With no width of its own, a long label never pushes the buttons down.
  under: { flexDirection: "row" },
  wrapping: { width: 0, flexGrow: 1 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    maxWidth: "100%",
  },
});
