import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Appbar } from "react-native-paper";

import { spacing } from "../tokens";
import { AfterFirstFrame } from "./AfterFirstFrame";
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
  return (
    <Appbar style={styles.bar}>
      {exit && <ExitButton {...exit} />}
      {/* `Appbar.Content` would copy the whole theme each time that it mounts. */}
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        style={styles.title}
      >
        {title}
      </Text>
      {children && <AfterFirstFrame>{children}</AfterFirstFrame>}
    </Appbar>
  );
}

function ExitButton({ kind, onPress }: Exit): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={kind === "back" ? "arrow-left" : "close"}
      label={t(`common.${kind}`)}
      onPress={onPress}
      style={styles.exit}
    />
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
  title: { flex: 1, minWidth: 0 },
});
