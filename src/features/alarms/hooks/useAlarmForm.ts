import { useAtomValue, useStore } from "jotai";
import { useCallback, useMemo, useState } from "react";

import { scheduleContextAtom } from "#/atoms/alarms";
import { uses24HoursAtom } from "#/atoms/clock";
import {
  savedAlarmsAtom,
  savedCodesAtom,
  savedSettingsAtom,
  savedThingsAtom,
} from "#/atoms/saved";
import { useDevice } from "#/hooks/useDevice";
import type { AlarmDefinition } from "#/models/Alarm";

import {
  alarmOf,
  blankAlarm,
  differs,
  type DraftErrors,
  draftOf,
  errorsOf,
  identity,
  newDraft,
  withFields,
  withTime,
} from "../services/alarmDraft";
import { withWeekdays } from "../services/scheduleEdits";
import { readTime, type TypedTime } from "../services/typedTime";

export type EditAlarm = (fields: Partial<AlarmDefinition>) => void;

export interface AlarmForm {
  kind: "new" | "saved" | "copy";
  alarm: AlarmDefinition;
  time: TypedTime;
  errors: DraftErrors;
  hasChanges: boolean;
  edit: EditAlarm;
  editTime(time: TypedTime): void;
  editWeekdays(days: number[]): void;
  /** Goes on with a copy of the draft. The saved alarm stays as it is. */
  duplicate(): void;
}

/** The editor's draft: of the alarm with this id, or of a new one with these fields. */
export function useAlarmForm(
  alarmId: string | undefined,
  preset: Partial<AlarmDefinition> | undefined,
): AlarmForm {
  const { clock } = useDevice();
  const store = useStore();
  const context = useAtomValue(scheduleContextAtom);
  const codes = useAtomValue(savedCodesAtom);
  const things = useAtomValue(savedThingsAtom);
  const [original] = useState(() => {
    const uses24Hours = store.get(uses24HoursAtom);
    const saved = store.get(savedAlarmsAtom).find(({ id }) => id === alarmId);
    if (saved) return draftOf(saved, uses24Hours, context);
    const blank = blankAlarm(clock, store.get(savedSettingsAtom));
    return newDraft({ ...blank, ...preset }, uses24Hours);
  });
  const [draft, setDraft] = useState(original);
  const alarm = useMemo(() => alarmOf(draft, context), [draft, context]);
  const edit = useCallback<EditAlarm>(
    (fields) => setDraft((current) => withFields(current, fields)),
    [],
  );
  const editTime = useCallback(
    (time: TypedTime) =>
      setDraft((current) => withTime(current, time, context)),
    [context],
  );
  const editWeekdays = useCallback(
    (days: number[]) =>
      setDraft((current) =>
        withFields(current, withWeekdays(current.alarm, days)),
      ),
    [],
  );
  const unsavedKind = alarm.id === original.alarm.id ? "new" : "copy";

  return {
    kind: alarm.id === alarmId ? "saved" : unsavedKind,
    alarm,
    time: draft.time,
    errors: errorsOf(alarm, codes, things, context),
    hasChanges: !readTime(draft.time) || differs(alarm, original.alarm),
    edit,
    editTime,
    editWeekdays,
    // A move is a time of day, so it would override the copy's own time.
    duplicate: () =>
      edit({ ...identity(clock, alarm.quests), moves: undefined }),
  };
}
