import equal from "fast-deep-equal";
import { atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { useLanguage } from "#/core/i18n/useLanguage";
import { notesOf, problemsOf } from "#/features/alarms/services/rowNotes";
import type { Alarm } from "#/models/Alarm";
import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

/** They are worked out each minute, and redrawn only if they change. */
export function RowNotes({ alarm }: { alarm: Alarm }): ReactNode {
  const language = useLanguage();
  const linesAtom = useMemo(() => {
    const everyMinute = atom((get) => ({
      // The lines are in this language, so another needs a new atom.
      language,
      notes: notesOf(alarm, get),
      problems: problemsOf(alarm, get),
    }));
    return selectAtom(everyMinute, (lines) => lines, equal);
  }, [alarm, language]);
  const { notes, problems } = useAtomValue(linesAtom);

  return [
    ...notes.map((note) => (
      <Text key={note} variant="caption" color="primary">
        {note}
      </Text>
    )),
    ...problems.map(({ icon, text }) => (
      <View key={icon} style={styles.problem}>
        <Icon name={icon} size={18} color="error" />
        <Text variant="caption" color="error" style={styles.text}>
          {text}
        </Text>
      </View>
    )),
  ];
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  text: { flex: 1 },
});
