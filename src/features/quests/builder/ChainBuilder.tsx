import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../../core/i18n";
import type { QuestStep } from "../../../models/QuestStep";
import { Card } from "../../../ui/components/Card";
import { Row } from "../../../ui/components/Row";
import { SectionTitle } from "../../../ui/components/SectionTitle";
import { spacing } from "../../../ui/tokens";
import { kindOf } from "../questKinds";

interface Props {
  chain: QuestStep[];
  onChange(chain: QuestStep[]): void;
}

export function ChainBuilder({ chain, onChange }: Props): ReactNode {
  return (
    <>
      <SectionTitle title={t("quests.chain")} />
      <Card style={styles.card}>
        {chain.map((step) => {
          const { icon, name, summary, Options } = kindOf(step);
          return (
            <View key={step.id}>
              <Row tiled icon={icon} title={name} detail={summary(step, [])} />
              <View style={styles.options}>
                <Options
                  step={step}
                  onChange={(edited) =>
                    onChange(chain.map((old) => (old === step ? edited : old)))
                  }
                />
              </View>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  options: { paddingLeft: spacing.base, paddingRight: spacing.xs },
});
