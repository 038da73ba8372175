import { atom } from "jotai";
import uuid from "react-native-uuid";

import { readClockAtom } from "#/atoms/clock";
import { deviceAtom } from "#/atoms/device";
import { savedAlarmsAtom, savedSettingsAtom } from "#/atoms/saved";
import { t } from "#/core/i18n";
import { MINUTE_MS, toIso } from "#/core/time/units";
import { localTime } from "#/core/time/wallClock";
import { type Alarm, newAlarm } from "#/models/Alarm";

import { announceAlarmAtom, tryChangeAtom } from "./alarmActions";

export const NAP_MINUTES = [10, 20, 30, 45, 60, 90];

export const isNap = ({ purpose }: Alarm): boolean => purpose === "nap";

export const waitingNapAtom = atom((get) =>
  get(savedAlarmsAtom).find((alarm) => isNap(alarm) && !alarm.spent),
);

/** There is at most one. Resolves to whether the change was saved. */
export const replaceNapAtom = atom(null, (_get, set, nap: Alarm | null) =>
  set(tryChangeAtom, (alarms) =>
    alarms.filter((alarm) => !isNap(alarm)).concat(nap ?? []),
  ),
);

export const startNapAtom = atom(null, async (get, set, minutes: number) => {
  const { clock } = get(deviceAtom);
  const startedAt = clock.now();
  const endsAt = startedAt + minutes * MINUTE_MS;
  // Counted from the start of this minute, a 20-minute nap would show 21.
  set(readClockAtom);
  const { hour, minute } = localTime(endsAt, clock);
  const nap: Alarm = {
    ...newAlarm(
      { id: uuid.v4(), hour, minute, createdAt: toIso(startedAt) },
      get(savedSettingsAtom),
    ),
    label: t("nap.title"),
    purpose: "nap",
    nextTriggerAt: toIso(endsAt),
  };
  if (await set(replaceNapAtom, nap)) set(announceAlarmAtom, nap.id);
});
