import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clockReadingAtom } from "#/atoms/clock";
import { dayAndMonthText, durationText } from "#/core/time/timeText";
import { fieldsOf } from "#/core/time/wallClock";
import { isMiss, type JournalEntry } from "#/models/Journal";
import { Card } from "#/ui/components/Card";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { usualTime } from "../services/mornings";
import { BAR_COUNT, Bars } from "./Bars";

/** The latest mornings at a glance. It takes them all, newest first. */
export function ChartCard({
  mornings,
}: {
  mornings: JournalEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const today = useAtomValue(clockReadingAtom).local;
  const shown = mornings.slice(0, BAR_COUNT).reverse();
  const usualMs = usualTime(shown);
  const answered = shown.filter((morning) => !isMiss(morning)).length;

  const days = shown.map(({ local }) => {
    const due = fieldsOf(local);
    return due.day === today.day ? t("time.today") : dayAndMonthText(due);
  });
  const [first, last] = [days[0], days.at(-1)];
  const sentences = shown.map((morning, index) => {
    const { takenMs } = morning;
    const day = days[index];
    if (isMiss(morning)) return t("mornings.chart.miss", { day });
    const taken =
      takenMs === undefined ? t("mornings.answered") : durationText(takenMs);
    return t("mornings.chart.bar", { day, taken });
  });
  // Until the chart is full, no bar stands above its left end.
  const axis =
    shown.length === BAR_COUNT
      ? [last, first]
      : [first === last ? last : t("mornings.chart.range", { first, last })];

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {usualMs !== undefined && (
          <Figure
            name={t("mornings.usualTime")}
            value={durationText(usualMs)}
          />
        )}
        <Figure
          name={t("mornings.answered")}
          value={t("mornings.share", { answered, total: shown.length })}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t("mornings.chart.description", {
          count: shown.length,
          bars: sentences.join(" "),
        })}
      >
        <Bars mornings={shown} />
        <View style={styles.axis}>
          {axis.map((day, index) => (
            <Text key={index} variant="caption" color="muted">
              {day}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

function Figure({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="muted">
        {name}
      </Text>
      <Text variant="headline" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.base },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  figure: { maxWidth: "100%" },
  value: { fontSize: 28, lineHeight: 36 },
  axis: {
    flexDirection: "row-reverse",
    justifyContent: "space-between",
    marginTop: spacing.sm,
  },
});
