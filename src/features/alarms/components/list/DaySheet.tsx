import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clockReadingAtom } from "#/atoms/clock";
import { dateText } from "#/core/time/timeText";
import { fieldsOf, type LocalDate } from "#/core/time/wallClock";
import {
  restoreRingAtom,
  skipRingAtom,
} from "#/features/alarms/services/dayActions";
import {
  type DayRing,
  inOrder,
  todayAtom,
  weekAtom,
} from "#/features/alarms/services/week";
import { isOneOff } from "#/models/Alarm";
import { Button } from "#/ui/components/Button";
import { Row } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";
import { Text } from "#/ui/components/Text";
import { colors, spacing } from "#/ui/tokens";

import { DayRingRow } from "./DayRingRow";
import { MoveSheet } from "./MoveSheet";
import { PauseSheet } from "./PauseSheet";

/** So that a crowded day opens at once, with Add and Pause in reach. */
const FIRST_RINGS = 5;
const MORE_RINGS = 15;

interface Props {
  date: LocalDate;
  onAdd(): void;
  onClose(): void;
}

export function DaySheet({ date, onAdd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { rings, skipOrRestore } = useRingsOn(date);
  const isToday = useAtomValue(todayAtom) === date;
  const [shown, setShown] = useState(FIRST_RINGS);
  const [movingId, setMovingId] = useState<string | null>(null);
  const [isPausing, setPausing] = useState(false);
  const moving = rings.find(({ alarm }) => alarm.id === movingId);
  const nothing = isToday ? "week.nothingLeft" : "week.nothing";

  return (
    <>
      <Sheet title={dateText(fieldsOf(date))} onClose={onClose}>
        <View style={styles.rings}>
          {rings.slice(0, shown).map((ring) => (
            <DayRingRow
              key={ring.alarm.id}
              ring={ring}
              onMove={() => setMovingId(ring.alarm.id)}
              onSkipOrRestore={() => skipOrRestore(ring)}
            />
          ))}
          {rings.length > shown && (
            <Button
              tone="text"
              icon="chevron-down"
              label={t("week.later", { count: rings.length - shown })}
              onPress={() => setShown(shown + MORE_RINGS)}
            />
          )}
          <Text variant={rings.length > 0 ? "caption" : "body"} color="muted">
            {t(rings.length > 0 ? "week.onlyThisDay" : nothing)}
          </Text>
        </View>
        <Row icon="alarm-plus" title={t("week.add")} onPress={onAdd} />
        <Row
          icon="beach"
          title={t("week.pause.open")}
          detail={t("week.pause.promise")}
          onPress={() => setPausing(true)}
        />
      </Sheet>
      {moving && <MoveSheet ring={moving} onClose={() => setMovingId(null)} />}
      {isPausing && (
        <PauseSheet
          from={date}
          onClose={() => setPausing(false)}
          onDone={onClose}
        />
      )}
    </>
  );
}

/** A skipped one-off or nap leaves the week, but stays here to be restored. */
function useRingsOn(date: LocalDate): {
  rings: DayRing[];
  skipOrRestore(ring: DayRing): Promise<boolean>;
} {
  const { now } = useAtomValue(clockReadingAtom);
  const day = useAtomValue(weekAtom).find((each) => each.date === date);
  const skip = useSetAtom(skipRingAtom);
  const restore = useSetAtom(restoreRingAtom);
  const [dropped, setDropped] = useState<Record<string, DayRing>>({});
  const byAlarm = new Map(
    Object.values(dropped)
      .filter(({ atMillis }) => atMillis > now)
      .concat(day?.rings ?? [])
      .map((ring) => [ring.alarm.id, ring]),
  );

  return {
    rings: inOrder([...byAlarm.values()]),
    skipOrRestore(ring) {
      if (ring.leftOut) return restore(ring);
      if (isOneOff(ring.alarm)) {
        const skipped: DayRing = { ...ring, leftOut: "skipped" };
        setDropped({ ...dropped, [ring.alarm.id]: skipped });
      }
      return skip(ring);
    },
  };
}

const styles = StyleSheet.create({
  rings: {
    gap: spacing.md,
    marginHorizontal: spacing.base,
    marginBottom: spacing.xs,
    paddingBottom: spacing.base,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
});
