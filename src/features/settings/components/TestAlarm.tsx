import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { grantsAtom } from "#/atoms/permissions";
import { durationText } from "#/core/time/timeText";
import { SECOND_MS } from "#/core/time/units";
import { useThisSecond } from "#/hooks/useThisSecond";
import { Button } from "#/ui/components/Button";
import { Text } from "#/ui/components/Text";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { Sky } from "#/ui/sky/Sky";
import { colors, radius, spacing } from "#/ui/tokens";

import {
  cancelTestAtom,
  startTestAtom,
  TEST_DELAY_MS,
  testDueAtAtom,
} from "../services/testAlarm";

export function TestAlarm(): ReactNode {
  const { t } = useTranslation();
  const dueAt = useAtomValue(testDueAtAtom);
  const { exactAlarms } = useAtomValue(grantsAtom);
  const start = useSetAtom(startTestAtom);
  const cancel = useSetAtom(cancelTestAtom);

  if (dueAt === null) {
    return (
      <Button
        tone="tonal"
        icon="bell-ring-outline"
        label={t("settings.test.start")}
        onPress={start}
      />
    );
  }
  return (
    <View style={styles.waiting}>
      <Countdown dueAt={dueAt} />
      <View style={styles.ground}>
        <Text
          aria-live="polite"
          variant="caption"
          color="muted"
          style={styles.hint}
        >
          {t(`settings.test.${exactAlarms ? "hint" : "inexactHint"}`)}
        </Text>
        <Button
          tone="text"
          label={t("common.cancel")}
          aria-label={t("settings.test.cancel")}
          onPress={cancel}
        />
      </View>
    </View>
  );
}

function Countdown({ dueAt }: { dueAt: number }): ReactNode {
  const { t } = useTranslation();
  const leftMs = dueAt - (dueAt % SECOND_MS) - useThisSecond();
  const isLate = leftMs < -SECOND_MS;
  const risen = 1 - Math.min(1, Math.max(0, leftMs / TEST_DELAY_MS));
  return (
    <View accessible role="timer" style={styles.sky}>
      <Sky
        progress={risen * DAYLIGHT.early}
        sunSize={56}
        sunAt="80%"
        ground="raised"
      />
      <Text variant="title" tabular maxFontSizeMultiplier={1.3}>
        {isLate
          ? t("settings.test.overdue")
          : t("settings.test.ringsIn", { countdown: durationText(leftMs) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    overflow: "hidden",
    borderRadius: radius.medium,
    backgroundColor: colors.raised,
  },
  sky: { padding: spacing.base, paddingBottom: 44 },
  ground: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: spacing.base,
    paddingBottom: spacing.xs,
  },
  hint: { flexGrow: 1, flexBasis: 140 },
});
