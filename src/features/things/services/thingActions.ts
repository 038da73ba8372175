import { atom } from "jotai";

import { guardedAlarmIdAtom } from "#/atoms/alarms";
import { deviceAtom } from "#/atoms/device";
import { changeThingsAtom, savedAlarmsAtom } from "#/atoms/saved";
import { sayNotSavedAtom, toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { isLockedIn } from "#/core/scheduling/guard";
import { isolated } from "#/core/text/userText";
import { usersOfTargetAtom } from "#/features/belongings/users";
import { targetIdOf } from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";

/** Teaching it again could turn it into the pillow, so "No backing out" may refuse. */
export const mayTeachAgainAtom = atom(null, (get, set, { id }: Thing) => {
  const now = get(deviceAtom).clock.now();
  const guarded = get(savedAlarmsAtom).find(
    (alarm) =>
      isLockedIn(alarm, now) &&
      alarm.quests.some((step) => targetIdOf(step) === id),
  );
  if (guarded) set(guardedAlarmIdAtom, guarded.id);
  return !guarded;
});

/** Adds the thing, or replaces the one with its id. Rejects if the write fails. */
export const saveThingAtom = atom(null, (get, _set, thing: Thing) =>
  get(changeThingsAtom)((things) =>
    things.some(({ id }) => id === thing.id)
      ? things.map((other) => (other.id === thing.id ? thing : other))
      : [...things, thing],
  ),
);

/** A toast says whether it is gone. */
export const deleteThingAtom = atom(null, async (get, set, thing: Thing) => {
  if (get(usersOfTargetAtom)(thing.id).length > 0)
    return set(toastAtom, { text: t("things.inUse"), isError: true });
  const text = t("belongings.deleted", { name: isolated(thing.name) });
  await get(changeThingsAtom)((things) =>
    things.filter(({ id }) => id !== thing.id),
  ).then(
    () => set(toastAtom, { text }),
    (error: unknown) => set(sayNotSavedAtom, error),
  );
});
