import { atom } from "jotai";

import { type LocalTime, localTime } from "#/core/time/wallClock";

import { deviceAtom, injected } from "./device";

interface ClockReading {
  now: number;
  local: LocalTime;
  uses24Hours: boolean;
  firstWeekday: number;
}

/** Read again on the minute, and whenever the phone's clock changes. */
export const clockReadingAtom = injected<ClockReading>("The clock");

export const uses24HoursAtom = atom((get) => get(clockReadingAtom).uses24Hours);

export const firstWeekdayAtom = atom(
  (get) => get(clockReadingAtom).firstWeekday,
);

export const readClockAtom = atom(null, (get, set) => {
  const { clock } = get(deviceAtom);
  const now = clock.now();
  set(clockReadingAtom, {
    now,
    local: localTime(now, clock),
    uses24Hours: clock.uses24Hours(),
    firstWeekday: clock.firstWeekday(),
  });
});
