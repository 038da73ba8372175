import equal from "fast-deep-equal";
import { type Atom, useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { firstWeekdayAtom } from "#/atoms/clock";
import { scheduleText } from "#/core/text/alarmText";
import { listText } from "#/core/text/listText";
import { isolated } from "#/core/text/userText";
import { dateOf } from "#/core/time/wallClock";
import { todayAtom } from "#/features/alarms/services/week";
import { kindOf } from "#/features/quests/questKinds";
import { type Alarm, type AlarmDefinition, definitionOf } from "#/models/Alarm";
import { ClockText } from "#/ui/components/ClockText";
import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { type ColorName, spacing } from "#/ui/tokens";

import { RowNotes } from "./RowNotes";
import { RowProblems } from "./RowProblems";

const SWITCH_CLEARANCE = 62;

export function AlarmSummary({
  alarmAtom,
}: {
  alarmAtom: Atom<Alarm>;
}): ReactNode {
  const { t } = useTranslation();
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
      <RowProblems alarm={alarm} />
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
  const { t } = useTranslation();
  const { preAlarmMinutes, checkMinutes = 0 } = alarm;
  const kinds = alarm.quests.map(kindOf);
  return (
    <View style={styles.icons}>
      <Trait
        icons={kinds.map(({ icon }) => icon)}
        label={listText(kinds.map((kind) => kind.name()))}
        color={alarm.enabled ? "secondary" : "muted"}
      />
      {preAlarmMinutes > 0 && (
        <Trait
          icons={["weather-sunset-up"]}
          label={t("alarms.sunrise", { minutes: preAlarmMinutes })}
        />
      )}
      {alarm.volumeLock && (
        <Trait icons={["lock-outline"]} label={t("alarms.volumeLocked")} />
      )}
      {alarm.guarded && (
        <Trait icons={["shield-lock-outline"]} label={t("alarms.guarded")} />
      )}
      {checkMinutes > 0 && (
        <Trait
          icons={["eye-check-outline"]}
          label={t("alarms.checked", { minutes: checkMinutes })}
        />
      )}
    </View>
  );
}

function Trait({
  icons,
  label,
  color,
}: {
  icons: IconName[];
  label: string;
  color?: ColorName;
}): ReactNode {
  return (
    <View
      collapsable={false}
      role="img"
      aria-label={label}
      style={styles.icons}
    >
      {icons.map((icon, index) => (
        <Icon key={index} name={icon} size={20} color={color} />
      ))}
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
  icons: { flexDirection: "row", gap: spacing.xs },
});
