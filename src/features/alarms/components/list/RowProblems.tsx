import { atom, useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { refusedAlarmIdsAtom } from "#/atoms/alarms";
import { clockReadingAtom } from "#/atoms/clock";
import { grantsAtom } from "#/atoms/permissions";
import { journalAtom } from "#/atoms/saved";
import { lastEntry } from "#/core/scheduling/journal";
import { whenText } from "#/core/text/alarmText";
import { fieldsOf, type LocalDateTime } from "#/core/time/wallClock";
import type { Alarm } from "#/models/Alarm";
import { isMiss } from "#/models/Journal";
import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

export function RowProblems({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const { id, saveId, enabled } = alarm;
  const missed = useAtomValue(
    useMemo(
      () =>
        atom((get) => {
          const last = lastEntry(get(journalAtom), { id, saveId });
          return last && isMiss(last) ? last.local : null;
        }),
      [id, saveId],
    ),
  );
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
      {missed && <Missed local={missed} />}
    </>
  );
}

/** At the time that the alarm was set for, in whatever zone the phone is now. */
function Missed({ local }: { local: LocalDateTime }): ReactNode {
  const { t } = useTranslation();
  const when = whenText(fieldsOf(local), useAtomValue(clockReadingAtom));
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
    marginTop: spacing.xs,
  },
  text: { flex: 1 },
});
