import { atom } from "jotai";

import { type Alarm, isListed } from "#/models/Alarm";

import { injected } from "./injected";
import type { Change } from "./saved";

/** Every stored alarm, the hidden test alarm included. */
export const savedAlarmsAtom = atom<Alarm[]>([]);

/** The alarms whose requests the phone refused. */
export const refusedAlarmIdsAtom = atom<string[]>([]);

export const changeAlarmsAtom = injected<Change<Alarm[]>>("The alarm keeper");

export const listedAlarmsAtom = atom((get) =>
  get(savedAlarmsAtom)
    .filter(isListed)
    .sort(
      (a, b) =>
        a.hour - b.hour ||
        a.minute - b.minute ||
        Date.parse(a.createdAt) - Date.parse(b.createdAt),
    ),
);

/** When the soonest listed alarm rings, or null if none is on. */
export const nextRingAtom = atom((get) => {
  const triggers = get(listedAlarmsAtom).flatMap(({ nextTriggerAt }) =>
    nextTriggerAt ? Date.parse(nextTriggerAt) : [],
  );
  return triggers.length > 0 ? Math.min(...triggers) : null;
});
