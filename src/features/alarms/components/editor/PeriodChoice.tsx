import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type Period, PERIODS } from "#/features/alarms/services/typedTime";
import { Segments } from "#/ui/components/Segments";
import { spacing } from "#/ui/tokens";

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

const styles = StyleSheet.create({
  beside: { marginLeft: spacing.xs },
});
