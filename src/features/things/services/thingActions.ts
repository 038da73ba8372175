import { atom } from "jotai";

import { guardedAlarmIdAtom } from "#/atoms/alarms";
import { deviceAtom } from "#/atoms/device";
import { changeThingsAtom, savedAlarmsAtom } from "#/atoms/saved";
import { isLockedIn } from "#/core/scheduling/guard";
import { deleteIfUnused } from "#/features/belongings/users";
import { targetIdOf } from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";

/** Teaching again could swap in something by the bed, so "No backing out" may refuse. */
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

export const deleteThingAtom = deleteIfUnused(changeThingsAtom, "things.inUse");
