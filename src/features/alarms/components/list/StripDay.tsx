import equal from "fast-deep-equal";
import type { TFunction } from "i18next";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  clockFace,
  dateText,
  timeText,
  weekdayName,
} from "#/core/time/timeText";
import {
  fieldsOf,
  type LocalDate,
  type TimeOfDay,
} from "#/core/time/wallClock";
import type { DayRing } from "#/features/alarms/services/week";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, TOUCH_TARGET } from "#/ui/tokens";

/** Larger text would leave too few days in view. The sheet has it in full. */
const MAX_SCALE = 1.4;
const HEIGHT_WITH_MARKS = 60;

export function tallestDay(fontScale: number): number {
  return HEIGHT_WITH_MARKS * Math.min(fontScale, MAX_SCALE);
}

export interface DayGlance extends Pick<DayRing, "leftOut"> {
  date: LocalDate;
  /** The day's first ring, or else the first that it leaves out. */
  time?: TimeOfDay;
  more: number;
}

interface Props extends DayGlance {
  isToday: boolean;
  isNext: boolean;
  // From the strip, since hooks in all seven days would slow the first screen.
  uses24Hours: boolean;
  isNarrow: boolean;
  t: TFunction;
  onPress(date: LocalDate): void;
}

export const StripDay = memo((props: Props): ReactNode => {
  const { date, time, leftOut, more, isToday, isNext, onPress } = props;
  const { uses24Hours, isNarrow, t } = props;
  const fields = fieldsOf(date);
  const face = time && clockFace(time, uses24Hours);
  const marks = [
    time && time.hour >= 12 && face?.period,
    more > 0 && t("week.more", { amount: more }),
  ].filter(Boolean);
  const rings = more > 0 ? "ringsMore" : "rings";
  const quiet = isNext ? "onSecondaryContainer" : "muted";

  return (
    <Touchable
      aria-label={t(`week.day.${leftOut ?? (time ? rings : "none")}`, {
        day: isToday ? t("time.today") : dateText(fields),
        time: time && timeText(time, uses24Hours),
        ...(more > 0 && { count: more }),
      })}
      onPress={() => onPress(date)}
      style={[styles.day, isNext && styles.next]}
    >
      <Text
        maxFontSizeMultiplier={MAX_SCALE}
        variant="caption"
        color={quiet}
        style={styles.small}
      >
        {isToday ? t("time.todayShort") : weekdayName(fields.weekday, "short")}
      </Text>
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_SCALE}
        color={face && !leftOut ? "text" : "muted"}
        style={[isNarrow && styles.small, leftOut && styles.leftOut]}
      >
        {face?.digits ?? "–"}
      </Text>
      {marks.length > 0 && (
        <Text
          maxFontSizeMultiplier={MAX_SCALE}
          variant="caption"
          color={quiet}
          style={[styles.small, styles.marks]}
        >
          {marks.join(" ")}
        </Text>
      )}
    </Touchable>
  );
}, equal);

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    alignItems: "center",
    minWidth: 38,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderRadius: radius.small,
  },
  next: { backgroundColor: colors.secondaryContainer },
  small: { fontSize: 12, lineHeight: 16 },
  marks: { marginVertical: -2 },
  leftOut: { textDecorationLine: "line-through" },
});
