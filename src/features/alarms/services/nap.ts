import { atom } from "jotai";

import { timedAlarm } from "#/atoms/alarms";
import { readClockAtom } from "#/atoms/clock";
import { savedAlarmsAtom } from "#/atoms/saved";
import { t } from "#/core/i18n";
import { MINUTE_MS } from "#/core/time/units";
import type { Alarm } from "#/models/Alarm";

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
  const label = t("nap.title");
  const nap = timedAlarm(get, { purpose: "nap", label }, minutes * MINUTE_MS);
  // Counted from the start of this minute, a 20-minute nap would show 21.
  set(readClockAtom);
  if (await set(replaceNapAtom, nap)) set(announceAlarmAtom, nap.id);
});
