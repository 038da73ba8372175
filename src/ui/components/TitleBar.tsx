import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface Exit {
  kind: "back" | "close";
  onPress(): void;
}

interface Props {
  title: string;
  exit?: Exit;
  /** The actions at the bar's end. */
  children?: ReactNode;
}

export function TitleBar({ title, exit, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {exit && (
        <IconButton
          icon={exit.kind === "back" ? "arrow-left" : "close"}
          label={t(`common.${exit.kind}`)}
          onPress={exit.onPress}
          style={styles.exit}
        />
      )}
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 64,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.xs,
  },
  exit: { marginLeft: -spacing.md },
  title: { flex: 1, minWidth: 0 },
});
