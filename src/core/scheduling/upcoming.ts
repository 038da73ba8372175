import type { Zone } from "#/core/device/Clock";
import { type Alarm, isOneOff, type Schedule } from "#/models/Alarm";
import type { JournalEntry } from "#/models/Journal";
import type { Settings } from "#/models/Settings";

import { type Calendar, calendarOf, type Due, ringsAfter } from "./calendar";
import { hasRung } from "./journal";

/** All that decides when an alarm rings, besides the alarm. */
export interface ScheduleContext {
  now: number;
  zone: Zone;
  pause: Settings["pause"];
  journal: JournalEntry[];
}

/** A saved alarm, or a draft, which has no `saveId` yet. */
export type Scheduled = Schedule & Pick<Alarm, "id" | "saveId">;

const compiled = new WeakMap<
  Schedule,
  { pause: Settings["pause"]; calendar: Calendar }
>();

/** `calendarOf`, worked out once for each version of an alarm. */
export function calendarFor(
  schedule: Schedule,
  pause: Settings["pause"],
): Calendar {
  const known = compiled.get(schedule);
  if (known && known.pause === pause) return known.calendar;
  const calendar = calendarOf(schedule, pause);
  compiled.set(schedule, { pause, calendar });
  return calendar;
}

/**
 * The rings that an alarm has ahead of it while it is on, perhaps without end.
 * What is armed, and every screen that says when an alarm rings, come from here.
 */
export function* upcomingRings(
  alarm: Scheduled,
  { now, zone, pause, journal }: ScheduleContext,
): Generator<Due, void> {
  for (const due of ringsAfter(calendarFor(alarm, pause), now, zone)) {
    if (hasRung(journal, alarm, due)) continue;
    yield due;
    if (isOneOff(alarm)) return;
  }
}

export function nextRing(
  alarm: Scheduled,
  context: ScheduleContext,
): Due | null {
  return upcomingRings(alarm, context).next().value ?? null;
}
