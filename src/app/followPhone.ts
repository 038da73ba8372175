import { nextRingAtom } from "#/atoms/alarms";
import { readClockAtom } from "#/atoms/clock";
import { grantsAtom, readGrantsAtom } from "#/atoms/permissions";
import type { Cancel } from "#/core/device/Cancel";
import type { Device } from "#/core/device/Device";
import { MINUTE_MS } from "#/core/time/units";

import type { Store } from "./Store";

/** Keeps the store up with the minutes, clock changes and returns to the app. */
export function followPhone(
  store: Store,
  { clock, display }: Device,
  refresh: () => void,
): void {
  let cancelTick: Cancel = () => {};

  function readClock(): void {
    cancelTick();
    cancelTick = clock.after(MINUTE_MS - (clock.now() % MINUTE_MS), onMinute);
    store.set(readClockAtom);
  }

  function onMinute(): void {
    readClock();
    // Android may hold an inexact alarm back, but an open app need not wait.
    const isDue = (store.get(nextRingAtom) ?? Infinity) <= clock.now();
    if (isDue && !store.get(grantsAtom).exactAlarms) refresh();
  }

  function catchUp(): void {
    readClock();
    store.set(readGrantsAtom);
    refresh();
  }

  readClock();
  clock.onChange(catchUp);
  display.onVisibilityChange((visible) => visible && catchUp());
}
