import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { savedSettingsAtom, savedSoundsAtom } from "#/atoms/saved";
import { soundsInTurn } from "#/models/Sound";
import { Row } from "#/ui/components/Row";

import { soundNames } from "./soundList";
import { type SoundProps, SoundSheet } from "./SoundSheet";

/** Names what will really play, which is the default if the chosen sound is gone. */
export function SoundRow(props: SoundProps): ReactNode {
  const { t } = useTranslation();
  const { defaultSoundId } = useAtomValue(savedSettingsAtom);
  const ownSounds = useAtomValue(savedSoundsAtom);
  const [choosing, setChoosing] = useState(false);
  const heard = soundsInTurn(props, defaultSoundId, ownSounds);
  const names = soundNames(heard, ownSounds);
  return (
    <>
      <Row
        icon="music-note-outline"
        title={props.title}
        detail={heard.length > 1 ? t("sounds.turns.summary", { names }) : names}
        onPress={() => setChoosing(true)}
      />
      {choosing && <SoundSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}
