import type { StaticScreenProps } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { toastAtom } from "#/atoms/toast";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { AfterFirstFrame } from "#/ui/components/AfterFirstFrame";
import { FormScreen } from "#/ui/components/FormScreen";
import { IconButton } from "#/ui/components/IconButton";
import { CardColumn } from "#/ui/components/Screen";

import { Options } from "../components/editor/Options";
import { TimeCard } from "../components/editor/TimeCard";
import { useAlarmForm } from "../hooks/useAlarmForm";
import { useRingsIn } from "../hooks/useRingsIn";
import {
  claimRoomAtom,
  deleteAlarmAtom,
  saveAlarmAtom,
} from "../services/alarmActions";
import { finished } from "../services/alarmDraft";
import { readTime } from "../services/typedTime";

type Props = StaticScreenProps<ReactNavigation.RootParamList["Editor"]>;

export function EditorScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { alarmId, date, preset, needsDate = false } = route.params;
  const form = useAlarmForm(alarmId, date ? { dates: [date] } : preset);
  const { alarm, errors } = form;
  const ringsIn = useRingsIn(form);
  const guard = useLeaveGuard(form.hasChanges);
  const saveAlarm = useSetAtom(saveAlarmAtom);
  const deleteAlarm = useSetAtom(deleteAlarmAtom);
  const claimRoom = useSetAtom(claimRoomAtom);
  const showToast = useSetAtom(toastAtom);
  const [triedToSave, setTriedToSave] = useState(false);
  const column = useRef<ScrollView>(null);

  async function save(): Promise<boolean> {
    const isWrongAtTop =
      !readTime(form.time) || errors.schedule || errors.label;
    const errorBelow = errors.quests ?? errors.volume;
    if (isWrongAtTop) column.current?.scrollTo({ y: 0 });
    else if (errorBelow) showToast({ text: errorBelow, isError: true });
    else return saveAlarm(finished(alarm));
    setTriedToSave(true);
    return false;
  }

  function duplicate(): void {
    if (!claimRoom()) return;
    form.duplicate();
    column.current?.scrollTo({ y: 0 });
    showToast({ text: t("editor.copied") });
  }

  async function remove(): Promise<void> {
    if (await deleteAlarm(alarm.id)) guard.leave();
  }

  const actions = (
    <>
      <IconButton
        icon="content-copy"
        label={t("editor.duplicate")}
        onPress={duplicate}
      />
      <IconButton
        icon="trash-can-outline"
        label={t("editor.delete")}
        onPress={remove}
      />
    </>
  );

  return (
    <FormScreen
      title={t(`editor.${form.kind}Title`)}
      guard={guard}
      headerActions={form.kind === "saved" && actions}
      {...ringsIn}
      onSave={save}
    >
      <CardColumn ref={column}>
        <TimeCard form={form} triedToSave={triedToSave} needsDate={needsDate} />
        <AfterFirstFrame>
          <Options form={form} />
        </AfterFirstFrame>
      </CardColumn>
    </FormScreen>
  );
}
