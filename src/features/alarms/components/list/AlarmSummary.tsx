import { type Atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { firstWeekdayAtom } from "#/atoms/clock";
import { repeatText } from "#/core/text/alarmText";
import { QuestIcons } from "#/features/quests/components/QuestIcons";
import type { Alarm } from "#/models/Alarm";
import { ClockText } from "#/ui/components/ClockText";
import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { RowProblems } from "./RowProblems";

export function AlarmSummary({
  alarmAtom,
}: {
  alarmAtom: Atom<Alarm>;
}): ReactNode {
  const { t } = useTranslation();
  const alarm = useAtomValue(alarmAtom);
  const { label, preAlarmMinutes: minutes } = alarm;
  const ink = alarm.enabled ? "text" : "muted";
  const days = repeatText(alarm.repeatDays, useAtomValue(firstWeekdayAtom));
  return (
    <>
      <ClockText time={alarm} variant="figure" color={ink} />
      <Text color="muted">
        {label !== "" && (
          <>
            <Text color={ink}>{label}</Text>
            {t("common.separator")}
          </>
        )}
        <Text color="muted">{days}</Text>
      </Text>
      <View style={styles.traits}>
        <View style={styles.chain}>
          <QuestIcons chain={alarm.quests} />
        </View>
        {minutes > 0 && (
          <View
            role="img"
            aria-label={t("alarms.sunrise", { minutes })}
            style={styles.sunrise}
          >
            <Icon name="weather-sunset-up" size={22} />
            <Text variant="caption" color="muted">
              {t("time.units.minutes", { amount: minutes })}
            </Text>
          </View>
        )}
        {alarm.volumeLock && (
          <View role="img" aria-label={t("alarms.volumeLocked")}>
            <Icon name="lock-outline" size={22} />
          </View>
        )}
      </View>
      <RowProblems alarm={alarm} />
    </>
  );
}

const styles = StyleSheet.create({
  traits: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: 10,
  },
  chain: { flexGrow: 1 },
  sunrise: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
