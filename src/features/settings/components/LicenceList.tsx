import { type ReactNode, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import licences from "../licences.json";

interface Work {
  name: string;
  credit: string;
  licence: string;
  terms: string;
}

const sortKey = ({ name }: Work): string => name.replace("@", "").toLowerCase();

const WORKS: Work[] = licences
  .flatMap(({ credits, ...shared }) =>
    Object.entries(credits).map(([name, credit]) => ({
      name,
      credit,
      ...shared,
    })),
  )
  .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

export function LicenceList(): ReactNode {
  return (
    <Card style={styles.card}>
      <FlatList
        data={WORKS}
        keyExtractor={({ name, licence }) => `${name} ${licence}`}
        renderItem={({ item }) => <WorkRow {...item} />}
        initialNumToRender={14}
        contentContainerStyle={styles.rows}
      />
    </Card>
  );
}

function WorkRow({ name, credit, licence, terms }: Work): ReactNode {
  const [reading, setReading] = useState(false);
  return (
    <>
      <Row title={name} detail={licence} onPress={() => setReading(true)} />
      {reading && (
        <Sheet title={name} onClose={() => setReading(false)}>
          <View tabIndex={0} style={styles.terms}>
            <Text>{credit}</Text>
            <Text variant="caption" color="muted">
              {terms}
            </Text>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, margin: spacing.base, marginTop: 0 },
  rows: { paddingVertical: spacing.xs },
  terms: { gap: spacing.base, paddingHorizontal: spacing.base },
});
