import { MINUTE_MS } from "#/core/time/units";
import type { RingSession } from "#/models/RingSession";

/** At 0, some phones turn the backlight off altogether. */
const DIMMEST = 0.01;

interface SunriseLight {
  untilAlarmMs: number;
  /** How much of the lead time has passed, from 0 to 1. */
  risen: number;
  brightness: number;
}

/** From the clock alone, so that a sunrise can be joined part-way. */
export function sunriseLight(
  { alarm, startedAt }: RingSession,
  now: number,
): SunriseLight {
  const untilAlarmMs = Date.parse(alarm.nextTriggerAt ?? startedAt) - now;
  const leadMs = alarm.preAlarmMinutes * MINUTE_MS;
  const risen = untilAlarmMs > 0 ? Math.max(0, 1 - untilAlarmMs / leadMs) : 1;
  // The eye notices a change most in the dark, so the light starts slowly.
  const brightness = DIMMEST + (1 - DIMMEST) * risen ** 2;
  return { untilAlarmMs, risen, brightness };
}
