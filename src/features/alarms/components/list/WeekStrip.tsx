import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import {
  memo,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, ScrollView, StyleSheet, View } from "react-native";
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
import { type DayGlance, StripDay, tallestDay } from "./StripDay";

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
  // Working out 200 alarms' weeks holds up no start, switch or ringing screen.
  const sources = useDeferredValue(useAtomValue(weekSourcesAtom), null);
  // So that the rows below never move under a finger.
  const minHeight = tallestDay(PixelRatio.getFontScale());
  return (
    <View style={[styles.room, { minHeight }]}>
      {sources && <Days sources={sources} />}
    </View>
  );
}

const Days = memo(({ sources }: { sources: WeekSources }): ReactNode => {
  const { t } = useTranslation();
  const uses24Hours = useAtomValue(uses24HoursAtom);
  const isNarrow = useSafeAreaFrame().width < 360;
  const navigation = useNavigation();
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
        style={styles.scroller}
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
});

const styles = StyleSheet.create({
  room: {
    justifyContent: "center",
    marginBottom: spacing.xs,
  },
  scroller: { flexGrow: 0 },
  strip: {
    flexGrow: 1,
    alignItems: "flex-start",
    paddingHorizontal: "2%",
  },
});
