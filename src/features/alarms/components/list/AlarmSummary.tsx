import equal from "fast-deep-equal";
import { type Atom, useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { firstWeekdayAtom } from "#/atoms/clock";
import { t } from "#/core/i18n";
import { useLanguage } from "#/core/i18n/useLanguage";
import { scheduleText } from "#/core/text/alarmText";
import { listText } from "#/core/text/listText";
import { isolated } from "#/core/text/userText";
import { dateOf } from "#/core/time/wallClock";
import { todayAtom } from "#/features/alarms/services/week";
import { kindOf } from "#/features/quests/questKinds";
import { type Alarm, type AlarmDefinition, definitionOf } from "#/models/Alarm";
import { ClockText } from "#/ui/components/ClockText";
import { IconRun } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { type ColorName, spacing } from "#/ui/tokens";

import { RowNotes } from "./RowNotes";

const SWITCH_CLEARANCE = 58;

export function AlarmSummary({
  alarmAtom,
}: {
  alarmAtom: Atom<Alarm>;
}): ReactNode {
  useLanguage();
  const alarm = useAtomValue(alarmAtom);
  const today = useAtomValue(todayAtom);
  const from = dateOf(alarm.nextLocal ?? today);
  const days = scheduleText(alarm, useAtomValue(firstWeekdayAtom), from);
  const ink = alarm.enabled ? "text" : "muted";
  return (
    <>
      <TopLine alarm={definitionOf(alarm)} ink={ink} />
      <Text color="muted">
        {alarm.label !== "" && (
          <>
            <Text color={ink}>{isolated(alarm.label)}</Text>
            {t("common.separator")}
          </>
        )}
        <Text color="muted">{days}</Text>
      </Text>
      <RowNotes alarm={alarm} />
    </>
  );
}

/** A ring or a pause changes when every alarm is next due, and none of this. */
const TopLine = memo(
  ({ alarm, ink }: { alarm: AlarmDefinition; ink: ColorName }): ReactNode => (
    <View style={styles.top}>
      <ClockText time={alarm} variant="figure" color={ink} />
      <Traits alarm={alarm} />
    </View>
  ),
  equal,
);

/** The chain, then the options that change the morning. */
function Traits({ alarm }: { alarm: AlarmDefinition }): ReactNode {
  useLanguage();
  const { preAlarmMinutes, checkMinutes = 0 } = alarm;
  const kinds = alarm.quests.map(kindOf);
  return (
    <View style={styles.icons}>
      <IconRun
        names={kinds.map(({ icon }) => icon)}
        label={listText(kinds.map((kind) => kind.name()))}
        color={alarm.enabled ? "secondary" : "muted"}
      />
      {preAlarmMinutes > 0 && (
        <IconRun
          names={["weather-sunset-up"]}
          label={t("alarms.sunrise", { minutes: preAlarmMinutes })}
        />
      )}
      {alarm.volumeLock && (
        <IconRun names={["lock-outline"]} label={t("alarms.volumeLocked")} />
      )}
      {alarm.guarded && (
        <IconRun names={["shield-lock-outline"]} label={t("alarms.guarded")} />
      )}
      {checkMinutes > 0 && (
        <IconRun
          names={["eye-check-outline"]}
          label={t("alarms.checked", { minutes: checkMinutes })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginRight: SWITCH_CLEARANCE,
  },
  icons: { flexDirection: "row" },
});
