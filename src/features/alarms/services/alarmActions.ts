import { atom, type Getter, type Setter } from "jotai";

import { changeAlarmsAtom, savedAlarmsAtom } from "#/atoms/alarms";
import { uses24HoursAtom } from "#/atoms/clock";
import { sayNotSavedAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { alarmName } from "#/core/text/alarmText";
import { type Alarm, isListed, MAX_ALARMS } from "#/models/Alarm";

class TooManyAlarms extends Error {}

function hasRoom(alarms: Alarm[]): boolean {
  return alarms.filter(isListed).length < MAX_ALARMS;
}

/** After a change by the user, no earlier trigger is owed and no miss is news. */
function rescheduled(alarm: Alarm, enabled: boolean): Alarm {
  return { ...alarm, enabled, nextTriggerAt: null, missedAt: undefined };
}

function withAlarm(alarms: Alarm[], alarm: Alarm): Alarm[] {
  const current = alarms.find(({ id }) => id === alarm.id);
  if (current) {
    // It may have rung while its editor was open.
    const edited = { ...alarm, rungOccurrences: current.rungOccurrences };
    return alarms.map((other) => (other === current ? edited : other));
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
    else set(sayNotSavedAtom);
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
export const saveAlarmAtom = atom(null, (get, set, alarm: Alarm) =>
  get(changeAlarmsAtom)((alarms) =>
    withAlarm(alarms, rescheduled(alarm, true)),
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
    alarms.map((alarm) => (alarm.id === id ? rescheduled(alarm, on) : alarm)),
  ),
);

export const deleteAlarmAtom = atom(null, async (get, set, id: string) => {
  const alarm = get(savedAlarmsAtom).find((saved) => saved.id === id);
  if (!alarm) return true;
  const remove = (alarms: Alarm[]): Alarm[] =>
    alarms.filter((other) => other.id !== id);
  const restore = (alarms: Alarm[]): Alarm[] =>
    withAlarm(alarms, rescheduled(alarm, alarm.enabled));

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
