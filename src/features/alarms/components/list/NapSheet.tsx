import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clockReadingAtom } from "#/atoms/clock";
import { timeText } from "#/core/time/timeText";
import { MINUTE_MS } from "#/core/time/units";
import { localTime } from "#/core/time/wallClock";
import { NAP_MINUTES, startNapAtom } from "#/features/alarms/services/nap";
import { useDevice } from "#/hooks/useDevice";
import { Quantity } from "#/ui/components/Quantity";
import { Sheet } from "#/ui/components/Sheet";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing } from "#/ui/tokens";
import { fonts } from "#/ui/typography";

export function NapSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const startNap = useSetAtom(startNapAtom);

  function start(minutes: number): void {
    onClose();
    void startNap(minutes);
  }

  return (
    <Sheet title={t("nap.title")} onClose={onClose}>
      <View style={styles.lengths}>
        {NAP_MINUTES.map((minutes) => (
          <NapLength key={minutes} minutes={minutes} onPress={start} />
        ))}
      </View>
      <Text variant="caption" color="muted" centered style={styles.note}>
        {t("nap.note")}
      </Text>
    </Sheet>
  );
}

function NapLength({
  minutes,
  onPress,
}: {
  minutes: number;
  onPress(minutes: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const { now, uses24Hours } = useAtomValue(clockReadingAtom);
  const end = localTime(now + minutes * MINUTE_MS, useDevice().clock);
  const time = timeText(end, uses24Hours);
  return (
    <Touchable
      aria-label={t("nap.choice", { minutes, time })}
      onPress={() => onPress(minutes)}
      style={styles.length}
    >
      <Quantity>
        <Text variant="headline" style={styles.amount}>
          {minutes}
        </Text>
        <Text maxFontSizeMultiplier={1.3}>{` ${t("nap.unit")}`}</Text>
      </Quantity>
      <Text variant="caption" color="secondary">
        {time}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lengths: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
  },
  length: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    paddingVertical: spacing.base,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.secondaryContainer,
  },
  amount: { fontFamily: fonts.regular },
  note: { marginTop: spacing.base, paddingHorizontal: spacing.base },
});
