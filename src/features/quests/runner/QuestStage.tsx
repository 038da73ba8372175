import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useIsCompact } from "#/hooks/useIsCompact";
import { spacing } from "#/ui/tokens";

/** The share of the screen that a quest keeps, however much the notices say. */
const QUEST_SHARE = { touch: 0.64, hardware: 0.53 };

interface Props {
  /** Such a quest has no controls along the bottom, but may get a way out there. */
  usesHardware: boolean;
  notices: ReactNode;
  children: ReactNode;
}

/**
 * Gives notices room of their own, so that they cover nothing. They come and go
 * at the end of the screen where that moves no control from under a finger.
 */
export function QuestStage({
  usesHardware,
  notices,
  children,
}: Props): ReactNode {
  const { height } = useSafeAreaFrame();
  const minHeight = height * QUEST_SHARE[usesHardware ? "hardware" : "touch"];
  const isCompact = useIsCompact();
  const noticesBelow = !isCompact && usesHardware;

  return (
    <View style={[styles.stage, noticesBelow && styles.reversed]}>
      <ScrollView
        style={styles.noticeArea}
        contentContainerStyle={{ gap: isCompact ? spacing.xs : spacing.sm }}
      >
        {notices}
      </ScrollView>
      <View
        style={[
          styles.quest,
          noticesBelow && styles.aboveNotices,
          { minHeight },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginTop: spacing.md },
  reversed: {
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  noticeArea: { flexGrow: 0 },
  quest: { flex: 1 },
  // Leaves them room, so that a viewfinder keeps its size when one comes.
  aboveNotices: { maxHeight: 620 },
});
