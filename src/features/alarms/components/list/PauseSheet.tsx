import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { dayName } from "#/core/text/alarmText";
import { addDays, dayOf, type LocalDate } from "#/core/time/wallClock";
import {
  continued,
  pauseAtom,
  setPauseAtom,
} from "#/features/alarms/services/pause";
import { lastDateFrom } from "#/features/alarms/services/scheduleEdits";
import { Button } from "#/ui/components/Button";
import { Sheet } from "#/ui/components/Sheet";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import type { DayMark } from "../schedule/DayCell";
import { MonthGrid } from "../schedule/MonthGrid";

const USUAL_DAYS = 7;

interface Props {
  from: LocalDate;
  onClose(): void;
  onDone(): void;
}

/** Picks the last day of a pause. It opens on a week. */
export function PauseSheet({ from, onClose, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const present = useAtomValue(pauseAtom);
  const setPause = useSetAtom(setPauseAtom);
  const [through, setThrough] = useState(addDays(from, USUAL_DAYS - 1));
  const pause = continued(present, { from, through });

  function markOf(date: LocalDate): DayMark | undefined {
    if (date > through) return undefined;
    return date === through ? "chosen" : "between";
  }

  function confirm(): void {
    onDone();
    void setPause(pause);
  }

  return (
    <Sheet
      title={t("week.pause.title", { date: dayName(from) })}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <View accessible aria-live="polite" style={styles.summary}>
            <Text maxFontSizeMultiplier={1.25}>
              {t("week.pause.lastDay", { date: dayName(through) })}
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.25}>
              {t("week.pause.days", {
                count: dayOf(through) - dayOf(from) + 1,
              })}
            </Text>
          </View>
          <Button
            size="large"
            label={t("week.pause.confirm")}
            onPress={confirm}
          />
        </View>
      }
    >
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.4}
        style={styles.inset}
      >
        {t("week.pause.hint")}
      </Text>
      <MonthGrid
        opensAt={through}
        first={from}
        last={lastDateFrom(from)}
        markOf={markOf}
        onPress={setThrough}
      />
      {present && (pause.from > present.from || through < present.through) && (
        <Text variant="caption" color="primary" style={styles.inset}>
          {t("week.pause.replaces", {
            from: dayName(present.from),
            through: dayName(present.through),
          })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.base },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  summary: { flexGrow: 1, flexBasis: 110 },
});
