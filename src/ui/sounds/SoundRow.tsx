import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { SoundId } from "#/models/Sound";

import { Row } from "../components/Row";
import { SoundSheet } from "./SoundSheet";

interface Props {
  title: string;
  soundId: SoundId;
  /** How loud the listen buttons play. */
  volume: number;
  onChange(soundId: SoundId): void;
}

export function SoundRow(props: Props): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="music-note-outline"
        title={props.title}
        detail={t(`sounds.${props.soundId}.name`)}
        onPress={() => setChoosing(true)}
      />
      {choosing && <SoundSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}
