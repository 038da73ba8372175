import { nextRingAtom } from "#/atoms/alarms";
import { readClockAtom } from "#/atoms/clock";
import type { Store } from "#/atoms/device";
import { grantsAtom, readGrantsAtom } from "#/atoms/permissions";
import type { Cancel, Device } from "#/core/device/Device";
import { MINUTE_MS } from "#/core/time/units";

/** Keeps the store up with the minutes, clock changes and returns to the app. */
export function followPhone(
  store: Store,
  { clock, display }: Device,
  refresh: () => void,
): void {
  let cancelTick: Cancel = () => {};

  function readClock(): void {
    cancelTick();
    // After the other timers, so that an alarm of this minute has its screen first.
    cancelTick = clock.after(
      MINUTE_MS - (clock.now() % MINUTE_MS),
      () => void Promise.resolve().then(onMinute),
    );
    store.set(readClockAtom);
  }

  function onMinute(): void {
    readClock();
    // Android may hold an inexact alarm back, but an open app need not wait.
    // An exact one is only looked into once word of it is a minute overdue.
    const lateMs = clock.now() - (store.get(nextRingAtom) ?? Infinity);
    if (lateMs >= (store.get(grantsAtom).exactAlarms ? MINUTE_MS : 0))
      refresh();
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
