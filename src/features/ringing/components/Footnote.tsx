import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

interface Props {
  icon: IconName;
  text: string;
}

export function Footnote({ icon, text }: Props): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} />
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.4}
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
