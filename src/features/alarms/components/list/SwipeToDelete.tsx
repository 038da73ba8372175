import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "#/ui/components/Icon";
import { colors, radius, spacing } from "#/ui/tokens";

const SWIPE_TO_DELETE = 96;

interface Props {
  /** Resolves to false if the row is still there, and must slide back. */
  onDelete(): Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      leftThreshold={SWIPE_TO_DELETE}
      rightThreshold={SWIPE_TO_DELETE}
      renderLeftActions={renderBin}
      renderRightActions={renderBin}
      onSwipeableWillOpen={async () => {
        if (!(await onDelete())) row.current?.close();
      }}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

function renderBin(): ReactNode {
  return (
    <View style={styles.bin}>
      <Icon name="trash-can-outline" color="text" />
      <Icon name="trash-can-outline" color="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md, borderRadius: radius.card },
  bin: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    // Inset, so that no red shows through the card's smoothed corners.
    margin: 1,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.errorContainer,
  },
});
