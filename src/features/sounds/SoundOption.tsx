import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isolated } from "#/core/text/userText";
import { isBuiltIn } from "#/models/Sound";
import { IconButton } from "#/ui/components/IconButton";
import { ChoiceRow } from "#/ui/components/Row";
import { colors, spacing } from "#/ui/tokens";

import type { ListedSound } from "./soundList";

interface Props {
  sound: ListedSound;
  role: "radio" | "checkbox";
  checked: boolean;
  isPlaying: boolean;
  onPress(): void;
  onPlay(soundId: string | null): void;
  onDelete(): void;
}

export function SoundOption({
  sound,
  isPlaying,
  onPlay,
  onDelete,
  ...choice
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = isolated(sound.name);
  return (
    <ChoiceRow {...choice} title={name} detail={sound.detail}>
      {!isBuiltIn(sound.id) && (
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t("sounds.delete.action", { name })}
          onPress={onDelete}
        />
      )}
      <IconButton
        icon={isPlaying ? "stop" : "play"}
        color={isPlaying ? "onPrimary" : "onSecondaryContainer"}
        label={t(isPlaying ? "sounds.stop" : "sounds.listen", { name })}
        onPress={() => onPlay(isPlaying ? null : sound.id)}
        style={[styles.listen, isPlaying && styles.playing]}
      />
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  listen: {
    marginRight: spacing.md,
    backgroundColor: colors.secondaryContainer,
  },
  playing: { backgroundColor: colors.primary },
});
