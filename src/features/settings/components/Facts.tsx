import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "#/ui/components/Card";
import type { IconName } from "#/ui/components/Icon";
import { Row } from "#/ui/components/Row";
import { SectionTitle } from "#/ui/components/SectionTitle";
import { spacing } from "#/ui/tokens";

interface Props {
  title: string;
  facts: { icon: IconName; title: string; detail: string }[];
}

/** A section of rows that are only there to be read. */
export function Facts({ title, facts }: Props): ReactNode {
  return (
    <>
      <SectionTitle title={title} />
      <Card style={styles.card}>
        {facts.map((fact) => (
          <Row key={fact.title} {...fact} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
