import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedSoundsAtom } from "#/atoms/saved";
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
  onAdded(soundId: string): void;
}

/** The two ways to add a sound, under what became of the last try. */
export function AddSound({ onAdded }: Props): ReactNode {
  const { t } = useTranslation();
  const ownSounds = useAtomValue(savedSoundsAtom);
  const [outcome, setOutcome] = useState<Outcome>();
  const { isCopying, add } = useAdding((latest) => {
    setOutcome(latest);
    if (latest.soundId) onAdded(latest.soundId);
  });
  const isRefused = outcome && !outcome.soundId;
  const isListed = ownSounds.some(({ id }) => id === outcome?.soundId);
  const status = isCopying ? t("sounds.adding") : isListed && outcome?.text;

  return (
    <>
      {isRefused && <FieldError message={outcome.text} style={styles.note} />}
      {status && (
        <Text
          role="status"
          aria-live="polite"
          variant="caption"
          color="muted"
          style={styles.note}
        >
          {status}
        </Text>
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
              setOutcome(undefined);
              void add(chooser);
            }}
            style={styles.source}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs },
  sources: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  source: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
