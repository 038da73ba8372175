import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "#/ui/components/Button";
import { FieldError } from "#/ui/components/FieldError";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { type Outcome, useAdding } from "./useAdding";

const SOURCES = [
  { chooser: "pickFile", icon: "file-music-outline", label: "sounds.addFile" },
  { chooser: "pickTone", icon: "cellphone-sound", label: "sounds.addTone" },
] as const;

interface Props {
  outcome: Outcome | undefined;
  onOutcome(outcome: Outcome | undefined): void;
  onOutcomeShown(): void;
}

/** The two ways to add a sound, under what became of the last change. */
export function AddSound({
  outcome,
  onOutcome,
  onOutcomeShown,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCopying, add } = useAdding(onOutcome);

  return (
    <>
      {isCopying && <Status text={t("sounds.adding")} />}
      {outcome && (
        <View key={outcome.text} onLayout={onOutcomeShown}>
          {outcome.soundId ? (
            <Status text={outcome.text} />
          ) : (
            <FieldError message={outcome.text} />
          )}
        </View>
      )}
      <View style={styles.sources}>
        {SOURCES.map(({ chooser, icon, label }) => (
          <Button
            key={chooser}
            tone="tonal"
            icon={icon}
            label={t(label)}
            disabled={isCopying}
            onPress={() => {
              onOutcome(undefined);
              void add(chooser);
            }}
            style={styles.source}
          />
        ))}
      </View>
    </>
  );
}

function Status({ text }: { text: string }): ReactNode {
  return (
    <Text role="status" aria-live="polite" variant="caption" color="muted">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  source: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
