import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { scheduleContextAtom } from "#/atoms/alarms";
import { storedNext } from "#/core/scheduling/plan";
import { countdownText } from "#/core/time/timeText";
import { fieldsOf } from "#/core/time/wallClock";
import { skipWithUndoAtom } from "#/features/alarms/services/dayActions";
import { waitingNapAtom } from "#/features/alarms/services/nap";
import type { Alarm } from "#/models/Alarm";
import { Button } from "#/ui/components/Button";
import { Card } from "#/ui/components/Card";
import { ClockText } from "#/ui/components/ClockText";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { RowNotes } from "./RowNotes";

export function NapRow(): ReactNode {
  const nap = useAtomValue(waitingNapAtom);
  return nap && <WaitingNap nap={nap} />;
}

function WaitingNap({ nap }: { nap: Alarm }): ReactNode {
  const { t } = useTranslation();
  const context = useAtomValue(scheduleContextAtom);
  const cancel = useSetAtom(skipWithUndoAtom);
  const due = storedNext(nap, context);
  if (!due) return null;

  const countdown = countdownText(due.atMillis - context.now);
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <ClockText time={fieldsOf(due.local)} variant="figure" />
        <Button
          tone="tonal"
          label={t("common.cancel")}
          aria-label={t("nap.cancel")}
          onPress={() => cancel({ ...due, alarm: nap })}
        />
      </View>
      <Text color="muted">
        <Text>{t("nap.title")}</Text>
        {t("common.separator")}
        {t("alarms.ringsIn", { countdown })}
      </Text>
      <RowNotes alarm={nap} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.base },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
