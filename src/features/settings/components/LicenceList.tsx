import { type ReactNode, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Row } from "../../../ui/components/Row";
import { Sheet } from "../../../ui/components/Sheet";
import { Text } from "../../../ui/components/Text";
import { colors, radius, spacing } from "../../../ui/tokens";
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
    <FlatList
      data={WORKS}
      keyExtractor={({ name, licence }) => `${name} ${licence}`}
      renderItem={({ item }) => <WorkRow {...item} />}
      initialNumToRender={14}
      contentContainerStyle={styles.card}
      style={styles.list}
    />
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
  list: { marginHorizontal: spacing.base, marginBottom: spacing.base },
  card: {
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  terms: { gap: spacing.base, paddingHorizontal: spacing.base },
});
