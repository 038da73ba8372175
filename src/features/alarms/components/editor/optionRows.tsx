import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { IconName } from "#/ui/components/Icon";
import { Row } from "#/ui/components/Row";
import { Segments } from "#/ui/components/Segments";
import { Switch } from "#/ui/components/Switch";
import { spacing } from "#/ui/tokens";

interface Option<Value> {
  icon: IconName;
  title: string;
  detail: string | undefined;
  value: Value;
  onChange(value: Value): void;
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: Option<boolean>): ReactNode {
  return (
    <Row {...row}>
      <Switch label={row.title} on={value} onChange={onChange} />
    </Row>
  );
}

/** A choice of minutes, of which 0 is off. */
export function MinutesRow<Minutes extends number>({
  choices,
  value,
  onChange,
  ...row
}: Option<Minutes> & { choices: readonly Minutes[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row {...row} />
      <View style={styles.choices}>
        <Segments
          label={row.title}
          values={choices}
          chosen={value}
          nameOf={(amount) =>
            amount ? t("time.units.minutes", { amount }) : t("editor.off")
          }
          onChange={onChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { padding: spacing.base, paddingTop: 0 },
});
