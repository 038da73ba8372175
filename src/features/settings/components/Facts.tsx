import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";
import { SectionTitle } from "#/ui/components/SectionTitle";
import { spacing } from "#/ui/tokens";

interface Props {
  title: string;
  facts: ComponentProps<typeof Row>[];
}

/** A titled card of things to know. */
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
