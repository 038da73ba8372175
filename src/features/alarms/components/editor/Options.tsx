import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { AlarmForm } from "#/features/alarms/hooks/useAlarmForm";
import { ChainBuilder } from "#/features/quests/builder/ChainBuilder";
import { MAX_LABEL_LENGTH } from "#/models/Alarm";
import type { QuestStep } from "#/models/QuestStep";
import { AfterFirstFrame } from "#/ui/components/AfterFirstFrame";
import { TextField } from "#/ui/components/TextField";

import { StayingUpCard } from "./StayingUpCard";
import { WakingCard } from "./WakingCard";

/** All that the editor has below the time. */
export function Options({ form }: { form: AlarmForm }): ReactNode {
  const { t } = useTranslation();
  const { alarm, errors, edit } = form;
  const editChain = useCallback(
    (quests: QuestStep[]) => edit({ quests }),
    [edit],
  );
  return (
    <>
      <TextField
        icon="label-outline"
        label={t("editor.label")}
        placeholder={t("editor.labelHint")}
        value={alarm.label}
        limit={MAX_LABEL_LENGTH}
        error={errors.label}
        onChangeText={(label) => edit({ label })}
      />
      <ChainBuilder key={alarm.id} chain={alarm.quests} onChange={editChain} />
      <AfterFirstFrame>
        <WakingCard
          soundId={alarm.soundId}
          soundIds={alarm.soundIds}
          volume={alarm.volume}
          vibrate={alarm.vibrate}
          gentleStart={alarm.gentleStart}
          quietQuests={alarm.quietQuests}
          preAlarmMinutes={alarm.preAlarmMinutes}
          error={errors.volume}
          edit={edit}
        />
        <StayingUpCard
          volumeLock={alarm.volumeLock}
          guarded={alarm.guarded}
          checkMinutes={alarm.checkMinutes}
          edit={edit}
        />
      </AfterFirstFrame>
    </>
  );
}
