import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "../../core/i18n";
import { spacing } from "../tokens";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** An overlay with a title bar, clear of the phone's own bars. */
export function OverlayPage({ title, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.fill, { marginTop: top, marginBottom: bottom }]}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t("common.close")}
            onPress={onClose}
          />
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Text>
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 64,
    paddingLeft: spacing.xs,
    paddingRight: spacing.base,
  },
});
