import { atom, type Getter } from "jotai";
import uuid from "react-native-uuid";

import type { ScheduleContext } from "#/core/scheduling/upcoming";
import { toIso } from "#/core/time/units";
import { localTime } from "#/core/time/wallClock";
import { type Alarm, isListed, newAlarm } from "#/models/Alarm";

import { clockReadingAtom } from "./clock";
import { deviceAtom } from "./device";
import { journalAtom, savedAlarmsAtom, savedSettingsAtom } from "./saved";

/** The alarms whose requests the phone refused. */
export const refusedAlarmIdsAtom = atom<string[]>([]);

/** The alarm on whose account "No backing out" has just refused a change. */
export const guardedAlarmIdAtom = atom<string | null>(null);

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

/** When the soonest alarm or nap rings, or null if none is on. */
export const nextRingAtom = atom((get) => {
  const triggers = get(savedAlarmsAtom).flatMap(({ nextTriggerAt, purpose }) =>
    nextTriggerAt && purpose !== "test" ? Date.parse(nextTriggerAt) : [],
  );
  return triggers.length > 0 ? Math.min(...triggers) : null;
});

/** For `upcomingRings` and `nextRing`. It changes on the minute. */
export const scheduleContextAtom = atom<ScheduleContext>((get) => ({
  now: get(clockReadingAtom).now,
  zone: get(deviceAtom).clock,
  pause: get(savedSettingsAtom).pause,
  journal: get(journalAtom),
}));

/** A nap or a test, not yet saved, that is due after this much real time. */
export function timedAlarm(
  get: Getter,
  fields: Required<Pick<Alarm, "purpose" | "label">>,
  delayMs: number,
): Alarm {
  const { clock } = get(deviceAtom);
  const now = clock.now();
  const { hour, minute } = localTime(now + delayMs, clock);
  return newAlarm(
    {
      ...fields,
      id: uuid.v4(),
      hour,
      minute,
      createdAt: toIso(now),
      nextTriggerAt: toIso(now + delayMs),
    },
    get(savedSettingsAtom),
  );
}
