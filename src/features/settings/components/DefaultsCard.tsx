import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  savedCodesAtom,
  savedSettingsAtom,
  savedThingsAtom,
} from "#/atoms/saved";
import { saveSettingsAtom } from "#/atoms/toast";
import { kindOf } from "#/features/quests/questKinds";
import { SoundRow } from "#/features/sounds/SoundRow";
import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";

const LISTENING_VOLUME = 60;

export function DefaultsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defaultQuests, defaultSoundId } = useAtomValue(savedSettingsAtom);
  const codes = useAtomValue(savedCodesAtom);
  const things = useAtomValue(savedThingsAtom);
  const save = useSetAtom(saveSettingsAtom);
  const wording = defaultQuests.length === 1 ? "summary" : "tag";
  return (
    <Card>
      <Row
        icon="format-list-numbered"
        title={t("settings.defaultChain")}
        detail={defaultQuests
          .map((step) => kindOf(step)[wording](step, codes, things))
          .join(t("common.separator"))}
        onPress={() => navigation.navigate("DefaultChain")}
      />
      <SoundRow
        title={t("settings.defaultSound")}
        soundId={defaultSoundId}
        volume={LISTENING_VOLUME}
        onChange={({ soundId }) => save({ defaultSoundId: soundId })}
      />
    </Card>
  );
}
