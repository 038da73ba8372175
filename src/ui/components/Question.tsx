import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../tokens";
import { Button, type ButtonProps } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Props {
  title: string;
  detail: string;
  /** The safe answer goes last, nearest the thumb. */
  answers: ButtonProps[];
  onClose(): void;
}

export function Question({
  title,
  detail,
  answers,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View style={styles.answers}>
          {answers.map((answer) => (
            <Button key={answer.label} {...answer} style={styles.answer} />
          ))}
        </View>
      }
    >
      {/* Focusable, so that a keyboard can scroll it. */}
      <View tabIndex={0} style={styles.content}>
        <Text color="muted">{detail}</Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base, paddingBottom: spacing.sm },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  answer: { flexGrow: 1 },
});
