import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedCodesAtom, savedThingsAtom } from "#/atoms/saved";
import type { QuestStep } from "#/models/QuestStep";
import { IconButton } from "#/ui/components/IconButton";
import { IconTile } from "#/ui/components/IconTile";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing } from "#/ui/tokens";

import { kindOf } from "../questKinds";
import { DragHandle, MoveButtons, type Place } from "./Reorder";
import { StepProblems } from "./StepProblems";

interface Props extends Place {
  step: QuestStep;
  /** Its settings show. */
  isOpen: boolean;
  onToggle(): void;
  onChange(step: QuestStep): void;
  onRemove(): void;
}

export function StepCard({
  step,
  isOpen,
  onToggle,
  onChange,
  onRemove,
  ...place
}: Props): ReactNode {
  const { t } = useTranslation();
  const codes = useAtomValue(savedCodesAtom);
  const things = useAtomValue(savedThingsAtom);
  const { icon, summary, Options } = kindOf(step);
  const name = kindOf(step).name();
  const isAlone = place.total === 1;

  return (
    <View
      collapsable={false}
      role="group"
      aria-label={name}
      style={[styles.card, isOpen && styles.open]}
    >
      <View style={[styles.header, isAlone && styles.withoutHandle]}>
        {!isAlone && <DragHandle name={name} {...place} />}
        <Touchable
          aria-expanded={isOpen}
          onPress={onToggle}
          style={styles.title}
        >
          <IconTile icon={icon} />
          <View style={styles.words}>
            <Text maxFontSizeMultiplier={1.6}>{name}</Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.6}>
              {summary(step, codes, things)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          color="muted"
          label={t("builder.remove", { name })}
          onPress={onRemove}
        />
      </View>
      {isOpen && (
        <View style={styles.options}>
          <Options step={step} onChange={onChange} />
        </View>
      )}
      <StepProblems step={step} />
      {isOpen && !isAlone && <MoveButtons {...place} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.medium, backgroundColor: colors.card },
  open: { backgroundColor: colors.raised },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: -spacing.xs,
  },
  withoutHandle: { marginLeft: spacing.md },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.small,
  },
  words: { flex: 1 },
  options: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
