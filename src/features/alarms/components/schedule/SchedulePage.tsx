import { useAtomValue } from "jotai";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { scheduleContextAtom } from "#/atoms/alarms";
import type { Scheduled } from "#/core/scheduling/upcoming";
import { dayName } from "#/core/text/alarmText";
import {
  SCHEDULE_KINDS,
  useScheduleKind,
} from "#/features/alarms/hooks/useScheduleKind";
import {
  firstRing,
  skipCount,
  todayIn,
  withWeekdays,
} from "#/features/alarms/services/scheduleEdits";
import { repeats, type Rotation } from "#/models/Alarm";
import type { ActionBarProps } from "#/ui/components/ActionBar";
import { Card } from "#/ui/components/Card";
import { Notice } from "#/ui/components/Notice";
import { OverlayPage } from "#/ui/components/OverlayPage";
import { CardColumn } from "#/ui/components/Screen";
import { Segments } from "#/ui/components/Segments";
import { spacing } from "#/ui/tokens";

import { RepeatDays } from "../editor/RepeatDays";
import { MonthCard } from "./MonthCard";
import { RotationCard } from "./RotationCard";

interface Props {
  alarm: Scheduled;
  /** Its dates have all passed, and the user has tried to switch it on. */
  needsDate: boolean;
  /** Each change goes into the draft at once, so every way out keeps it. */
  onChange(fields: Partial<Scheduled>): void;
  onClose(): void;
}

export function SchedulePage({
  alarm,
  needsDate,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const context = useAtomValue(scheduleContextAtom);
  const [kind, chooseKind] = useScheduleKind(alarm, onChange);
  const [wasSkipped] = useState(
    () => needsDate && skipCount(alarm, context) > 0,
  );
  const outlook = useOutlook(alarm);
  const changeRotation = useCallback(
    (rotation: Rotation) => onChange({ rotation }),
    [onChange],
  );

  return (
    <OverlayPage
      title={t("schedule.title")}
      exitKind="back"
      footer={{
        ...outlook,
        action: { label: t("common.done"), onPress: onClose },
      }}
      onClose={onClose}
    >
      <CardColumn>
        {needsDate && (
          <Notice
            tone="calm"
            icon="calendar-alert"
            title={t("schedule.needsDate.title")}
            detail={t(
              wasSkipped
                ? "schedule.errors.datesSkipped"
                : "schedule.needsDate.detail",
            )}
          />
        )}
        <Segments
          label={t("schedule.kind")}
          values={SCHEDULE_KINDS}
          chosen={kind}
          nameOf={(each) => t(`schedule.kinds.${each}`)}
          onChange={chooseKind}
        />
        {kind === "weekly" && (
          <Card style={styles.week}>
            <RepeatDays
              days={alarm.repeatDays}
              onChange={(days) => onChange(withWeekdays(alarm, days))}
            />
          </Card>
        )}
        {alarm.rotation && (
          <RotationCard
            rotation={alarm.rotation}
            today={todayIn(context)}
            onChange={changeRotation}
          />
        )}
        <MonthCard alarm={alarm} onChange={onChange} />
      </CardColumn>
    </OverlayPage>
  );
}

/** The next ring, and how many days differ from the pattern. */
function useOutlook(alarm: Scheduled): Omit<ActionBarProps, "action"> {
  const { t } = useTranslation();
  const context = useAtomValue(scheduleContextAtom);
  const next = firstRing(alarm, context);
  if (!next) return { summary: t("schedule.nothingAhead") };

  const dates = alarm.dates?.length ?? 0;
  const skips = skipCount(alarm, context);
  const added =
    dates > 0 &&
    t(repeats(alarm) ? "schedule.added" : "schedule.dates", { count: dates });
  const skipped = skips > 0 && t("schedule.skipped", { count: skips });
  const both =
    skipped && added && t("schedule.skippedAndAdded", { skipped, added });
  return {
    summary: t("schedule.next", { date: dayName(next.local) }),
    detail: both || skipped || added || undefined,
  };
}

const styles = StyleSheet.create({
  week: { paddingVertical: spacing.md },
});
