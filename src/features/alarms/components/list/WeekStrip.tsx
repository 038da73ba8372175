import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { uses24HoursAtom } from "#/atoms/clock";
import { type LocalDate, localTime } from "#/core/time/wallClock";
import { claimRoomAtom } from "#/features/alarms/services/alarmActions";
import {
  weekOf,
  type WeekSources,
  weekSourcesAtom,
} from "#/features/alarms/services/week";
import { spacing } from "#/ui/tokens";

import { DaySheet } from "./DaySheet";
import { type DayGlance, StripDay } from "./StripDay";

function glancesOf(sources: WeekSources): DayGlance[] {
  return weekOf(sources).map(({ date, rings }) => {
    const [first, ...later] = rings.filter(({ leftOut }) => !leftOut);
    const shown = first ?? rings[0];
    return {
      date,
      time: shown && localTime(shown.atMillis, sources.context.zone),
      leftOut: shown?.leftOut,
      more: later.length,
    };
  });
}

/** The first ring of each of the next seven days. A day opens its sheet. */
export function WeekStrip(): ReactNode {
  const { t } = useTranslation();
  const uses24Hours = useAtomValue(uses24HoursAtom);
  const isNarrow = useSafeAreaFrame().width < 360;
  const navigation = useNavigation();
  // Neither a switch nor the ringing screen waits for the week to be worked out.
  const sources = useDeferredValue(useAtomValue(weekSourcesAtom));
  const glances = useMemo(() => glancesOf(sources), [sources]);
  const claimRoom = useSetAtom(claimRoomAtom);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const next = glances.find(({ time, leftOut }) => time && !leftOut);
  // At midnight, yesterday's sheet closes.
  const open = glances.find(({ date }) => date === openDate);

  function addAlarmOn(date: LocalDate): void {
    setOpenDate(null);
    if (claimRoom()) navigation.navigate("Editor", { date });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {glances.map((glance, index) => (
          <StripDay
            key={glance.date}
            {...glance}
            isToday={index === 0}
            isNext={glance === next}
            uses24Hours={uses24Hours}
            isNarrow={isNarrow}
            t={t}
            onPress={setOpenDate}
          />
        ))}
      </ScrollView>
      {open && (
        <DaySheet
          date={open.date}
          onAdd={() => addAlarmOn(open.date)}
          onClose={() => setOpenDate(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 1,
    alignItems: "flex-start",
    paddingHorizontal: "2%",
    paddingBottom: spacing.sm,
  },
});
