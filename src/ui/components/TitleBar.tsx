import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Appbar } from "react-native-paper";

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
    <Appbar style={styles.bar}>
      {exit && (
        <IconButton
          icon={exit.kind === "back" ? "arrow-left" : "close"}
          label={t(`common.${exit.kind}`)}
          onPress={exit.onPress}
          style={styles.exit}
        />
      )}
      <Appbar.Content
        style={styles.title}
        title={
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.25}
          >
            {title}
          </Text>
        }
      />
      {children}
    </Appbar>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    height: "auto",
    minHeight: 64,
    paddingLeft: spacing.base,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: "transparent",
  },
  exit: { marginLeft: -spacing.md },
  title: { minWidth: 0, marginLeft: 0 },
});
