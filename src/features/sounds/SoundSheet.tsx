import { useAtomValue } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet, View } from "react-native";

import { savedSettingsAtom, savedSoundsAtom } from "#/atoms/saved";
import { useIsCompact } from "#/hooks/useIsCompact";
import { type SoundChoice, soundOrDefault } from "#/models/Sound";
import { Row } from "#/ui/components/Row";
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
import { SoundOption } from "./SoundOption";
import type { Outcome } from "./useAdding";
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
  const [outcome, setOutcome] = useState<Outcome>();
  const list = useRef<ScrollView>(null);
  // Pinned on a short phone, a long message would leave the list no room.
  const isCompact = useIsCompact();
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

  function follow(latest: Outcome | undefined): void {
    setOutcome(latest);
    if (latest?.soundId) onChange(withSound(latest.soundId, choice));
  }

  const adding = (
    <AddSound
      outcome={outcome}
      onOutcome={follow}
      onOutcomeShown={() => {
        if (isCompact || outcome?.soundId) list.current?.scrollToEnd();
      }}
    />
  );

  return (
    <>
      <Sheet
        title={title}
        scrollRef={list}
        footer={!isCompact && adding}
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
            <SoundOption
              key={sound.id}
              sound={sound}
              role={soundIds ? "checkbox" : "radio"}
              checked={chosen.includes(sound)}
              isPlaying={sound.id === playing}
              onPress={() => choose(sound.id)}
              onPlay={play}
              onDelete={() => {
                play(null);
                setOutcome(undefined);
                setDeleting(sound);
              }}
            />
          ))}
        </View>
        {isCompact && <View style={styles.adding}>{adding}</View>}
      </Sheet>
      {deleting && (
        <DeleteSound
          sound={deleting}
          onDeleted={(replacementId) => {
            const left = afterDeleting(deleting.id, choice, replacementId);
            if (left) onChange(left);
          }}
          onNotSaved={() => setOutcome({ text: t("common.notSavedToast") })}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  adding: {
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.sm,
  },
  divider: {
    height: 1,
    marginHorizontal: spacing.base,
    marginVertical: spacing.xs,
    backgroundColor: colors.track,
  },
});
