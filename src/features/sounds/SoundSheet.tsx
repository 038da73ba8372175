import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedSettingsAtom, savedSoundsAtom } from "#/atoms/saved";
import { isolated } from "#/core/text/userText";
import { isBuiltIn, type SoundChoice, soundOrDefault } from "#/models/Sound";
import { IconButton } from "#/ui/components/IconButton";
import { ChoiceRow, Row } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";
import { Switch } from "#/ui/components/Switch";
import { colors, spacing } from "#/ui/tokens";

import { AddSound } from "./AddSound";
import { DeleteSound } from "./DeleteSound";
import {
  afterDeleting,
  FEWEST_IN_TURN,
  firstTurns,
  isChosen,
  settled,
  unticked,
  withSound,
} from "./soundChoice";
import { type ListedSound, soundList } from "./soundList";
import { useAudition } from "./useAudition";

export interface SoundProps extends SoundChoice {
  title: string;
  /** Offers "Different each morning". */
  canTakeTurns?: boolean;
  /** How loud the listen buttons play. */
  volume: number;
  onChange(choice: SoundChoice): void;
}

export function SoundSheet({
  title,
  soundId,
  soundIds,
  canTakeTurns,
  volume,
  onChange,
  onClose,
}: SoundProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { defaultSoundId } = useAtomValue(savedSettingsAtom);
  const ownSounds = useAtomValue(savedSoundsAtom);
  const [playing, play] = useAudition(volume);
  const [deleting, setDeleting] = useState<ListedSound>();
  const choice = { soundId, soundIds };
  const heardId = soundOrDefault(soundId, defaultSoundId, ownSounds);
  const sounds = soundList(ownSounds);
  const chosen = sounds.filter(({ id }) =>
    isChosen(id, { soundId: heardId, soundIds }),
  );

  function choose(id: string): void {
    const isTicked = soundIds?.includes(id);
    onChange(isTicked ? unticked(id, choice) : withSound(id, choice));
    if (!soundIds) onClose();
  }

  function close(): void {
    if (soundIds) onChange(settled(choice));
    onClose();
  }

  return (
    <>
      <Sheet
        title={title}
        footer={<AddSound onAdded={(id) => onChange(withSound(id, choice))} />}
        onClose={close}
      >
        {canTakeTurns && (
          <>
            <Row
              icon="shuffle-variant"
              title={t("sounds.turns.title")}
              detail={t(
                soundIds && chosen.length < FEWEST_IN_TURN
                  ? "sounds.turns.tooFew"
                  : "sounds.turns.detail",
              )}
            >
              <Switch
                label={t("sounds.turns.title")}
                on={soundIds !== undefined}
                onChange={(isOn) =>
                  onChange({
                    soundId,
                    soundIds: isOn ? firstTurns(heardId, ownSounds) : undefined,
                  })
                }
              />
            </Row>
            <View style={styles.divider} />
          </>
        )}
        <View
          collapsable={false}
          role={soundIds ? "group" : "radiogroup"}
          aria-label={title}
        >
          {sounds.map((sound) => (
            <ChoiceRow
              key={sound.id}
              role={soundIds ? "checkbox" : "radio"}
              title={sound.name}
              detail={sound.detail}
              checked={chosen.includes(sound)}
              onPress={() => choose(sound.id)}
            >
              <SoundButtons
                sound={sound}
                isPlaying={sound.id === playing}
                onPlay={play}
                onDelete={() => {
                  play(null);
                  setDeleting(sound);
                }}
              />
            </ChoiceRow>
          ))}
        </View>
      </Sheet>
      {deleting && (
        <DeleteSound
          sound={deleting}
          onDeleted={(replacementId) => {
            const left = afterDeleting(deleting.id, choice, replacementId);
            if (left) onChange(left);
          }}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}

interface ButtonsProps {
  sound: ListedSound;
  isPlaying: boolean;
  onPlay(soundId: string | null): void;
  onDelete(): void;
}

function SoundButtons({
  sound,
  isPlaying,
  onPlay,
  onDelete,
}: ButtonsProps): ReactNode {
  const { t } = useTranslation();
  const name = isolated(sound.name);
  return (
    <>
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
        style={isPlaying ? styles.playing : styles.listen}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: {
    height: 1,
    marginHorizontal: spacing.base,
    marginVertical: spacing.xs,
    backgroundColor: colors.track,
  },
  listen: { backgroundColor: colors.secondaryContainer },
  playing: { backgroundColor: colors.primary },
});
