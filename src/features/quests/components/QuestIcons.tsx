import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { listText } from "#/core/text/listText";
import type { QuestStep } from "#/models/QuestStep";
import { IconTile } from "#/ui/components/IconTile";

import { kindOf } from "../questKinds";

export function QuestIcons({ chain }: { chain: QuestStep[] }): ReactNode {
  const names = listText(chain.map((step) => kindOf(step).name()));
  return (
    <View accessible role="img" aria-label={names} style={styles.icons}>
      {chain.map((step, index) => (
        <IconTile key={index} small icon={kindOf(step).icon} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: "row", gap: 6 },
});
