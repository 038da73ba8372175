import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { savedSettingsAtom, savedSoundsAtom } from "#/atoms/saved";
import { GuardedRing } from "#/core/scheduling/guard";
import { namesText } from "#/core/text/listText";
import { ConfirmDelete } from "#/features/belongings/DeleteQuestion";
import { alarmNamesAtom } from "#/features/belongings/users";
import { soundOrDefault, STANDARD_SOUND } from "#/models/Sound";

import { deleteSoundAtom } from "./soundActions";
import { defaultWithout, isChosen } from "./soundChoice";
import { type ListedSound, soundNames } from "./soundList";

interface Props {
  sound: ListedSound;
  onDeleted(replacementId: string): void;
  /** In place of a toast, which the sound sheet would cover. */
  onNotSaved(): void;
  onClose(): void;
}

/** Names the alarms that would lose a sound, and what they would get. */
export function DeleteSound({
  sound,
  onDeleted,
  onNotSaved,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { defaultSoundId } = useAtomValue(savedSettingsAtom);
  const ownSounds = useAtomValue(savedSoundsAtom);
  const alarmNames = useAtomValue(alarmNamesAtom);
  const deleteSound = useSetAtom(deleteSoundAtom);

  const users = alarmNames((alarm) => isChosen(sound.id, alarm));
  if (sound.id === defaultSoundId) users.push(t("sounds.delete.newAlarms"));
  const replacementId = defaultWithout(sound.id, defaultSoundId);
  const heardId = soundOrDefault(replacementId, STANDARD_SOUND, ownSounds);

  return (
    <ConfirmDelete
      name={sound.name}
      warning={
        users.length > 0
          ? t("sounds.delete.inUse", {
              users: namesText(users),
              replacement: soundNames([heardId], ownSounds),
            })
          : t("sounds.delete.unused")
      }
      onDelete={() => {
        onClose();
        deleteSound(sound.id).then(
          () => onDeleted(replacementId),
          (error: unknown) => error instanceof GuardedRing || onNotSaved(),
        );
      }}
      onClose={onClose}
    />
  );
}
