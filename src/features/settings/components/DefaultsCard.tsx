import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { savedCodesAtom, savedSettingsAtom } from "#/atoms/saved";
import { saveSettingsAtom } from "#/atoms/toast";
import { kindOf } from "#/features/quests/questKinds";
import type { QrCode } from "#/models/QrCode";
import type { QuestStep } from "#/models/QuestStep";
import { playableSound } from "#/models/Sound";
import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";
import { SoundRow } from "#/ui/sounds/SoundRow";

const LISTENING_VOLUME = 60;

export function DefaultsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useAtomValue(savedSettingsAtom);
  const codes = useAtomValue(savedCodesAtom);
  const save = useSetAtom(saveSettingsAtom);
  return (
    <Card>
      <Row
        icon="format-list-numbered"
        title={t("settings.defaultChain")}
        detail={stepTexts(settings.defaultQuests, codes).join(
          t("common.separator"),
        )}
        onPress={() => navigation.navigate("DefaultChain")}
      />
      <SoundRow
        title={t("settings.defaultSound")}
        soundId={playableSound(settings.defaultSoundId)}
        volume={LISTENING_VOLUME}
        onChange={(defaultSoundId) => save({ defaultSoundId })}
      />
    </Card>
  );
}

function stepTexts(chain: QuestStep[], codes: QrCode[]): string[] {
  const wording = chain.length === 1 ? "summary" : "tag";
  return chain.map((step) => kindOf(step)[wording](step, codes));
}
