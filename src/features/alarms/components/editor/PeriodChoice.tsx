import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../../../core/i18n";
import { Segments } from "../../../../ui/components/Segments";
import { spacing } from "../../../../ui/tokens";
import { type Period, PERIODS } from "../../services/typedTime";

interface Props {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodChoice({ period, onChange }: Props): ReactNode {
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
