import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { type Period, PERIODS } from "#/features/alarms/services/typedTime";
import { Segments } from "#/ui/components/Segments";
import { spacing } from "#/ui/tokens";
import type { TextVariant } from "#/ui/typography";

interface Props {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodChoice({ period, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.beside}>
      <Segments
        vertical
        label={t("editor.period")}
        values={PERIODS}
        chosen={period}
        nameOf={(each) => t(`time.${each}`)}
        onChange={onChange}
      />
    </View>
  );
}

/** The largest type in which the hour and minute fit beside AM and PM. */
export function useDigitVariant(): TextVariant {
  return useSafeAreaFrame().width < 360 ? "figure" : "huge";
}

const styles = StyleSheet.create({
  beside: { marginLeft: spacing.xs },
});
