import { atom, useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { refusedAlarmIdsAtom } from "#/atoms/alarms";
import { grantsAtom } from "#/atoms/permissions";
import { useDayAndTime } from "#/hooks/useDayAndTime";
import type { Alarm } from "#/models/Alarm";
import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

export function RowProblems({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const { id, enabled, missedAt } = alarm;
  const { exactAlarms } = useAtomValue(grantsAtom);
  const isRefused = useAtomValue(
    useMemo(() => atom((get) => get(refusedAlarmIdsAtom).includes(id)), [id]),
  );
  return (
    <>
      {isRefused && (
        <Problem icon="alert-circle-outline" text={t("alarms.refused")} />
      )}
      {enabled && !exactAlarms && (
        <Problem icon="clock-alert-outline" text={t("alarms.mayBeLate")} />
      )}
      {missedAt !== undefined && <Missed atMillis={Date.parse(missedAt)} />}
    </>
  );
}

function Missed({ atMillis }: { atMillis: number }): ReactNode {
  const { t } = useTranslation();
  const when = useDayAndTime(atMillis);
  return <Problem icon="alarm-off" text={t("alarms.missed", { when })} />;
}

function Problem({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.problem}>
      <Icon name={icon} size={18} color="error" />
      <Text variant="caption" color="error" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  text: { flex: 1 },
});
