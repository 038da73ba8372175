import { useNavigation } from "@react-navigation/native";
import equal from "fast-deep-equal";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { selectAtom } from "jotai/utils";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { uses24HoursAtom } from "#/atoms/clock";
import { deviceAtom } from "#/atoms/device";
import { type LocalDate, localTime } from "#/core/time/wallClock";
import { claimRoomAtom } from "#/features/alarms/services/alarmActions";
import { weekAtom } from "#/features/alarms/services/week";
import { spacing } from "#/ui/tokens";

import { DaySheet } from "./DaySheet";
import { type DayGlance, StripDay } from "./StripDay";

const everyMinuteAtom = atom((get) =>
  get(weekAtom).map(({ date, rings }): DayGlance => {
    const [first, ...later] = rings.filter(({ leftOut }) => !leftOut);
    const shown = first ?? rings[0];
    return {
      date,
      time: shown && localTime(shown.atMillis, get(deviceAtom).clock),
      leftOut: shown?.leftOut,
      more: later.length,
    };
  }),
);

const glancesAtom = selectAtom(everyMinuteAtom, (glances) => glances, equal);

/** The first ring of each of the next seven days. A day opens its sheet. */
export function WeekStrip(): ReactNode {
  const { t } = useTranslation();
  const uses24Hours = useAtomValue(uses24HoursAtom);
  const isNarrow = useSafeAreaFrame().width < 360;
  const navigation = useNavigation();
  // Neither a switch nor the ringing screen waits for seven days to be redrawn.
  const glances = useDeferredValue(useAtomValue(glancesAtom));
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
