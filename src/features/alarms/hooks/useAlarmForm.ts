import equal from "fast-deep-equal";
import { useStore } from "jotai";
import { useCallback, useState } from "react";

import {
  savedAlarmsAtom,
  savedCodesAtom,
  savedSettingsAtom,
} from "#/atoms/saved";
import { useDevice } from "#/hooks/useDevice";

import {
  type AlarmDraft,
  blankAlarm,
  checkDraft,
  type DraftErrors,
  draftOf,
} from "../services/alarmDraft";

export interface AlarmForm {
  draft: AlarmDraft;
  errors: DraftErrors;
  edit(fields: Partial<AlarmDraft>): void;
}

/** The editor's draft, of the alarm with this id or else of a new one. */
export function useAlarmForm(
  alarmId: string | undefined,
): AlarmForm & ReturnType<typeof checkDraft> & { hasChanges: boolean } {
  const { clock } = useDevice();
  const store = useStore();
  const [original] = useState(() => {
    const settings = store.get(savedSettingsAtom);
    const alarm =
      store.get(savedAlarmsAtom).find(({ id }) => id === alarmId) ??
      blankAlarm(clock, settings);
    return draftOf(alarm, clock.uses24Hours(), settings);
  });
  const [draft, setDraft] = useState(original);
  const edit = useCallback<AlarmForm["edit"]>(
    (fields) => setDraft((current) => ({ ...current, ...fields })),
    [],
  );

  return {
    draft,
    ...checkDraft(draft, store.get(savedCodesAtom)),
    hasChanges: !equal(draft, original),
    edit,
  };
}
