import { atom } from "jotai";

import { clockReadingAtom } from "#/atoms/clock";
import { deviceAtom } from "#/atoms/device";
import { savedSettingsAtom } from "#/atoms/saved";
import { toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { amended } from "#/core/scheduling/saving";
import { alarmName, dayName } from "#/core/text/alarmText";
import {
  dateOf,
  instantOf,
  storedTime,
  type TimeOfDay,
} from "#/core/time/wallClock";
import { type Alarm, isOneOff, MAX_DATES } from "#/models/Alarm";

import { Refusal, switchAlarmAtom, tryChangeAtom } from "./alarmActions";
import { isNap, replaceNapAtom } from "./nap";
import { movesWhere, withoutPastDays } from "./pastDays";
import { type DayRing, isPausedOn, todayAtom } from "./week";

type Amendment = (alarm: Alarm) => Pick<Alarm, "dates" | "skips" | "moves">;

const amendAtom = atom(null, (get, set, id: string, amendment: Amendment) =>
  set(tryChangeAtom, (alarms) =>
    alarms.map((stored) => {
      if (stored.id !== id) return stored;
      const alarm = withoutPastDays(stored, get(todayAtom));
      // A late Undo must not switch on what the user has switched off since.
      return alarm.enabled || alarm.spent
        ? amended(alarm, amendment(alarm))
        : { ...alarm, ...amendment(alarm) };
    }),
  ),
);

/** A one-off switches off, and a nap goes. Resolves to whether it was saved. */
export const skipRingAtom = atom(null, (_get, set, ring: DayRing) => {
  const { alarm, local } = ring;
  if (isNap(alarm)) return set(replaceNapAtom, null);
  if (isOneOff(alarm)) return set(switchAlarmAtom, alarm.id, false);
  return set(amendAtom, alarm.id, ({ skips = [] }) => ({
    skips: [...new Set([...skips, dateOf(local)])].sort(),
  }));
});

/** Makes a skipped or paused ring sound after all. */
export const restoreRingAtom = atom(null, (get, set, ring: DayRing) => {
  if (isNap(ring.alarm)) return set(replaceNapAtom, ring.alarm);
  if (isOneOff(ring.alarm)) return set(switchAlarmAtom, ring.alarm.id, true);
  const date = dateOf(ring.local);
  return set(amendAtom, ring.alarm.id, (alarm) => {
    const skips = alarm.skips?.filter((other) => other !== date);
    const { pause } = get(savedSettingsAtom);
    if (!isPausedOn(date, alarm, pause)) return { skips };
    const dates = [...(alarm.dates ?? []), date].sort();
    if (dates.length <= MAX_DATES) return { skips, dates };
    throw new Refusal(t("week.tooManyDates", { limit: MAX_DATES }));
  });
});

export const skipWithUndoAtom = atom(null, async (get, set, ring: DayRing) => {
  if (!(await set(skipRingAtom, ring))) return;
  set(toastAtom, {
    text: skippedText(ring, get(clockReadingAtom).uses24Hours),
    action: {
      label: t("common.undo"),
      onPress: () => set(restoreRingAtom, ring),
    },
  });
});

function skippedText({ alarm, local }: DayRing, uses24Hours: boolean): string {
  if (isNap(alarm)) return t("nap.cancelled");
  const name = alarmName(alarm, uses24Hours);
  return isOneOff(alarm)
    ? t("week.switchedOffToast", { name })
    : t("week.skippedToast", { name, date: dayName(dateOf(local)) });
}

/** Gives one day's ring another time. The alarm's usual time undoes the move. */
export const moveRingAtom = atom(
  null,
  async (get, set, ring: DayRing, to: TimeOfDay) => {
    const { clock } = get(deviceAtom);
    const [date, time] = [dateOf(ring.local), storedTime(to)];
    if (instantOf(`${date}T${time}`, clock) <= clock.now()) return "passed";
    const isMoved = await set(amendAtom, ring.alarm.id, (alarm) => ({
      moves: {
        ...movesWhere(alarm.moves, (other) => other !== date),
        ...(time !== storedTime(alarm) && { [date]: time }),
      },
    }));
    return isMoved ? "moved" : "notSaved";
  },
);
