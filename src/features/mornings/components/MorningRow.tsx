import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clockReadingAtom } from "#/atoms/clock";
import { durationText, stopwatchText } from "#/core/time/timeText";
import { useDevice } from "#/hooks/useDevice";
import { isMiss, type JournalEntry } from "#/models/Journal";
import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";

import { timeTaken } from "../services/mornings";
import { dueText, outcomeText } from "../services/morningText";

interface Props {
  morning: JournalEntry;
  /** The rows under one heading are drawn as one card, with these as its ends. */
  isFirst: boolean;
  isLast: boolean;
}

export function MorningRow({ morning, isFirst, isLast }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const reading = useAtomValue(clockReadingAtom);
  const due = dueText(morning, reading);
  const outcome = outcomeText(morning, reading.uses24Hours, clock);
  const takenMs = timeTaken(morning);
  const taken =
    takenMs === undefined
      ? []
      : [t("mornings.taken", { duration: durationText(takenMs) })];
  const ink = isMiss(morning) ? "error" : "muted";

  return (
    <View
      accessible
      role="group"
      aria-label={[due, outcome, ...taken].join("\n")}
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    >
      <Icon name={iconOf(morning)} color={ink} />
      <View style={styles.facts}>
        <View style={styles.words}>
          <Text>{due}</Text>
          <Text variant="caption" color={ink}>
            {outcome}
          </Text>
        </View>
        {takenMs !== undefined && <Text tabular>{stopwatchText(takenMs)}</Text>}
      </View>
    </View>
  );
}

function iconOf(morning: JournalEntry): IconName {
  if (isMiss(morning)) return "alarm-off";
  if (morning.outcome === "early") return "run-fast";
  return morning.purpose === "nap" ? "power-sleep" : "white-balance-sunny";
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  facts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  // Narrower than this, the words send the time taken to a line of its own.
  words: { flexGrow: 1, flexBasis: 160 },
});
