import { atom, type Getter, type Setter } from "jotai";

import { uses24HoursAtom } from "#/atoms/clock";
import { changeAlarmsAtom, savedAlarmsAtom } from "#/atoms/saved";
import { sayNotSavedAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { freshlySaved } from "#/core/scheduling/saving";
import { alarmName } from "#/core/text/alarmText";
import {
  type Alarm,
  type AlarmDefinition,
  isListed,
  MAX_ALARMS,
} from "#/models/Alarm";

class TooManyAlarms extends Error {}

function hasRoom(alarms: Alarm[]): boolean {
  return alarms.filter(isListed).length < MAX_ALARMS;
}

function withAlarm(alarms: Alarm[], definition: AlarmDefinition): Alarm[] {
  const alarm = freshlySaved(definition);
  if (alarms.some(({ id }) => id === alarm.id)) {
    return alarms.map((other) => (other.id === alarm.id ? alarm : other));
  }
  if (!hasRoom(alarms)) throw new TooManyAlarms();
  return [...alarms, alarm];
}

function refuseOneMore(set: Setter): void {
  set(toastAtom, { text: t("alarms.tooMany", { limit: MAX_ALARMS }) });
}

/** Resolves to whether the change was saved. A toast says why it was not. */
async function attempt(
  get: Getter,
  set: Setter,
  edit: (alarms: Alarm[]) => Alarm[],
): Promise<boolean> {
  try {
    await get(changeAlarmsAtom)(edit);
    return true;
  } catch (error) {
    if (error instanceof TooManyAlarms) refuseOneMore(set);
    else set(sayNotSavedAtom, error);
    return false;
  }
}

/** Whether another alarm fits. A toast says so when it does not. */
export const claimRoomAtom = atom(null, (get, set) => {
  const fits = hasRoom(get(savedAlarmsAtom));
  if (!fits) refuseOneMore(set);
  return fits;
});

/**
 * Saving enables the alarm. Resolves to whether there was room for it.
 * Rejects, with nothing scheduled, if the write fails.
 */
export const saveAlarmAtom = atom(null, (get, set, alarm: AlarmDefinition) =>
  get(changeAlarmsAtom)((alarms) =>
    withAlarm(alarms, { ...alarm, enabled: true }),
  ).then(
    () => true,
    (error: unknown) => {
      if (!(error instanceof TooManyAlarms)) throw error;
      // An Undo can take the last place while the editor is open.
      refuseOneMore(set);
      return false;
    },
  ),
);

export const switchAlarmAtom = atom(null, (get, set, id: string, on: boolean) =>
  attempt(get, set, (alarms) =>
    alarms.map((alarm) =>
      alarm.id === id ? freshlySaved({ ...alarm, enabled: on }) : alarm,
    ),
  ),
);

export const deleteAlarmAtom = atom(null, async (get, set, id: string) => {
  const alarm = get(savedAlarmsAtom).find((saved) => saved.id === id);
  if (!alarm) return true;
  const remove = (alarms: Alarm[]): Alarm[] =>
    alarms.filter((other) => other.id !== id);
  const restore = (alarms: Alarm[]): Alarm[] => withAlarm(alarms, alarm);

  if (!(await attempt(get, set, remove))) return false;
  set(toastAtom, {
    text: t("alarms.deleted", { name: alarmName(alarm, get(uses24HoursAtom)) }),
    action: {
      label: t("common.undo"),
      onPress: () => attempt(get, set, restore),
    },
  });
  return true;
});
