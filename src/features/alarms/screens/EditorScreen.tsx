import type { StaticScreenProps } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { toastAtom } from "#/atoms/toast";
import { ChainBuilder } from "#/features/quests/builder/ChainBuilder";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { MAX_LABEL_LENGTH } from "#/models/Alarm";
import type { QuestStep } from "#/models/QuestStep";
import { Button } from "#/ui/components/Button";
import { FormScreen } from "#/ui/components/FormScreen";
import { CardColumn } from "#/ui/components/Screen";
import { TextField } from "#/ui/components/TextField";

import { SoundCard } from "../components/editor/SoundCard";
import { TimeCard } from "../components/editor/TimeCard";
import { useAlarmForm } from "../hooks/useAlarmForm";
import { deleteAlarmAtom, saveAlarmAtom } from "../services/alarmActions";

type Props = StaticScreenProps<{ alarmId?: string }>;

export function EditorScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { alarmId } = route.params;
  const { alarm, hasChanges, ...form } = useAlarmForm(alarmId);
  const { draft, errors, edit } = form;
  const guard = useLeaveGuard(hasChanges);
  const saveAlarm = useSetAtom(saveAlarmAtom);
  const deleteAlarm = useSetAtom(deleteAlarmAtom);
  const showToast = useSetAtom(toastAtom);
  const [triedToSave, setTriedToSave] = useState(false);
  const column = useRef<ScrollView>(null);
  const editChain = useCallback(
    (quests: QuestStep[]) => edit({ quests }),
    [edit],
  );

  function revealError(): void {
    setTriedToSave(true);
    if (errors.hour || errors.minute || errors.label) {
      column.current?.scrollTo({ y: 0 });
    } else if (errors.quests) showToast({ text: errors.quests });
    else column.current?.scrollToEnd();
  }

  async function save(): Promise<boolean> {
    if (alarm) return saveAlarm(alarm);
    revealError();
    return false;
  }

  async function remove(): Promise<void> {
    if (await deleteAlarm(draft.id)) guard.leave();
  }

  return (
    <FormScreen
      title={t(alarmId ? "editor.editTitle" : "editor.newTitle")}
      guard={guard}
      onSave={save}
    >
      <CardColumn ref={column}>
        <TimeCard {...form} triedToSave={triedToSave} />
        <TextField
          icon="label-outline"
          label={t("editor.label")}
          placeholder={t("editor.labelHint")}
          value={draft.label}
          limit={MAX_LABEL_LENGTH}
          error={errors.label}
          onChangeText={(label) => edit({ label })}
        />

        <ChainBuilder chain={draft.quests} onChange={editChain} />
        <SoundCard
          soundId={draft.soundId}
          volume={draft.volume}
          vibrate={draft.vibrate}
          volumeLock={draft.volumeLock}
          preAlarmMinutes={draft.preAlarmMinutes}
          error={errors.volume}
          edit={edit}
        />
        {alarmId !== undefined && (
          <Button
            tone="danger"
            icon="trash-can-outline"
            label={t("editor.delete")}
            onPress={remove}
          />
        )}
      </CardColumn>
    </FormScreen>
  );
}
