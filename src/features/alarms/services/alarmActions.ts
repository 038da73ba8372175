import { atom, type ExtractAtomValue, type Getter } from "jotai";

import { refusedAlarmIdsAtom, scheduleContextAtom } from "#/atoms/alarms";
import { clockReadingAtom, uses24HoursAtom } from "#/atoms/clock";
import { deviceAtom } from "#/atoms/device";
import { changeAlarmsAtom, savedAlarmsAtom } from "#/atoms/saved";
import { sayNotSavedAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { freshlySaved } from "#/core/scheduling/saving";
import { nextRing } from "#/core/scheduling/upcoming";
import { alarmName, whenText } from "#/core/text/alarmText";
import { countdownText } from "#/core/time/timeText";
import { localAt, localTime } from "#/core/time/wallClock";
import {
  type Alarm,
  type AlarmDefinition,
  definitionOf,
  isListed,
  MAX_ALARMS,
} from "#/models/Alarm";

import { withoutPastDays, withoutUsedMove } from "./pastDays";
import { todayAtom } from "./week";

/** Thrown by an edit that breaks a limit. Its message is for the user. */
export class Refusal extends Error {}

const tooMany = (): string => t("alarms.tooMany", { limit: MAX_ALARMS });

function hasRoom(alarms: Alarm[]): boolean {
  return alarms.filter(isListed).length < MAX_ALARMS;
}

function withAlarm(alarms: Alarm[], alarm: Alarm): Alarm[] {
  if (alarms.some(({ id }) => id === alarm.id)) {
    return alarms.map((other) => (other.id === alarm.id ? alarm : other));
  }
  if (!hasRoom(alarms)) throw new Refusal(tooMany());
  return [...alarms, alarm];
}

function savedNow(get: Getter, definition: AlarmDefinition): Alarm {
  const { clock } = get(deviceAtom);
  return freshlySaved(withoutUsedMove(definition, localAt(clock.now(), clock)));
}

function alarmWithId(get: Getter, id: string): Alarm | undefined {
  return get(savedAlarmsAtom).find((alarm) => alarm.id === id);
}

/** Resolves to whether the change was saved. A toast says why it was not. */
export const tryChangeAtom = atom(
  null,
  async (get, set, edit: (alarms: Alarm[]) => Alarm[]) => {
    try {
      await get(changeAlarmsAtom)(edit);
      return true;
    } catch (error) {
      if (error instanceof Refusal)
        set(toastAtom, { text: error.message, isError: true });
      else set(sayNotSavedAtom, error);
      return false;
    }
  },
);

/** Whether another alarm fits. A toast says so when it does not. */
export const claimRoomAtom = atom(null, (get, set) => {
  const fits = hasRoom(get(savedAlarmsAtom));
  if (!fits) set(toastAtom, { text: tooMany(), isError: true });
  return fits;
});

/** The alarm that the list has yet to scroll to. */
export const announcedAlarmIdAtom = atom<string | null>(null);

/** Scrolls the list to an alarm, and says when it rings. */
export const announceAlarmAtom = atom(null, (get, set, id: string) => {
  set(announcedAlarmIdAtom, id);
  const next = alarmWithId(get, id)?.nextTriggerAt;
  if (!next || get(refusedAlarmIdsAtom).includes(id)) return;
  const { clock } = get(deviceAtom);
  const atMillis = Date.parse(next);
  set(toastAtom, {
    text: t("alarms.saved", {
      countdown: countdownText(atMillis - clock.now()),
      when: whenText(localTime(atMillis, clock), get(clockReadingAtom)),
    }),
  });
});

/**
 * Saving enables the alarm. Resolves to whether there was room for it.
 * Rejects, with nothing scheduled, if the write fails.
 */
export const saveAlarmAtom = atom(
  null,
  async (
    get,
    set,
    definition: AlarmDefinition,
    extras?: Pick<Alarm, "disposable">,
  ) => {
    const current = withoutPastDays(definition, get(todayAtom));
    const alarm = { ...savedNow(get, current), ...extras, enabled: true };
    try {
      await get(changeAlarmsAtom)((alarms) => withAlarm(alarms, alarm));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // An Undo can take the last place while the editor is open.
      set(toastAtom, { text: error.message, isError: true });
      return false;
    }
    set(announceAlarmAtom, alarm.id);
    return true;
  },
);

/** Whether the alarm's dates are all over, so that switching it on would arm nothing. */
export const needsDateAtom = atom(
  null,
  (get, _set, alarm: AlarmDefinition) =>
    nextRing(definitionOf(alarm), get(scheduleContextAtom)) === null,
);

export const switchAlarmAtom = atom(null, (get, set, id: string, on: boolean) =>
  set(tryChangeAtom, (alarms) =>
    alarms.map((alarm) =>
      alarm.id === id ? savedNow(get, { ...alarm, enabled: on }) : alarm,
    ),
  ),
);

/** The last toast that offered to bring alarms back, and those alarms. */
const lastOfferAtom = atom<{
  toast: ExtractAtomValue<typeof toastAtom>;
  alarms: Alarm[];
} | null>(null);

const undoableAtom = atom((get) => {
  const last = get(lastOfferAtom);
  return last?.toast === get(toastAtom) ? last.alarms : [];
});

/** While an earlier offer is still on screen, this one includes its alarms. */
const offerUndoAtom = atom(
  null,
  (get, set, deleted: Alarm[], failure?: string): void => {
    const alarms = [...new Set([...get(undoableAtom), ...deleted])];
    const [name] = alarms.map((one) => alarmName(one, get(uses24HoursAtom)));
    const news =
      alarms.length > 1
        ? t("alarms.deletedSeveral", { count: alarms.length })
        : t("alarms.deleted", { name });
    const toast = {
      text: failure ?? news,
      isError: failure !== undefined,
      action: {
        label: t("common.undo"),
        onPress: () => set(undeleteAtom, alarms),
      },
    };
    set(lastOfferAtom, { toast, alarms });
    set(toastAtom, toast);
  },
);

const undeleteAtom = atom(null, async (get, set, deleted: Alarm[]) => {
  const back = deleted.map((alarm) => ({
    ...savedNow(get, alarm),
    disposable: alarm.disposable,
  }));
  try {
    await get(changeAlarmsAtom)((alarms) => back.reduce(withAlarm, alarms));
  } catch (error) {
    const failure =
      error instanceof Refusal ? error.message : t("common.notSavedToast");
    set(offerUndoAtom, deleted, failure);
  }
});

export const deleteAlarmAtom = atom(null, async (get, set, id: string) => {
  const alarm = alarmWithId(get, id);
  if (!alarm) return true;
  const [earlier, shown] = [get(undoableAtom), get(toastAtom)];
  const isDeleted = await set(tryChangeAtom, (alarms) =>
    alarms.filter((other) => other.id !== id),
  );
  const toast = get(toastAtom);
  if (isDeleted) set(offerUndoAtom, [alarm]);
  // The news of a failure must not take an earlier delete's Undo away.
  else if (earlier.length > 0 && toast && toast !== shown) {
    set(offerUndoAtom, earlier, toast.text);
  }
  return isDeleted;
});
