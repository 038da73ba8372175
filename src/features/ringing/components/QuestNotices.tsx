import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../ui/tokens";
import { IdleNotice } from "./IdleNotice";
import { VolumeNotice } from "./VolumeNotice";

/** What the ring session has to tell someone who is in the middle of a quest. */
export function QuestNotices(): ReactNode {
  return (
    <View style={styles.notices}>
      <IdleNotice />
      <VolumeNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, pointerEvents: "box-none" },
});
