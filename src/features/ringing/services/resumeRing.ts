import type { DueAlarm, RingStatus } from "#/core/device/AlarmScheduler";
import type { Zone } from "#/core/device/Clock";
import { localTime } from "#/core/time/wallClock";
import { newAlarm } from "#/models/Alarm";
import {
  isSounding,
  type RingSession,
  type StoredRingSession,
} from "#/models/RingSession";

import { joinRing, openSession, snapshot, soundingAlarms } from "./ringQueue";
import { applyVolume, restartTimeout } from "./ringRules";
import type { Moment, RingEffect, Transition } from "./ringTypes";

/** Gives a stored session an alarm and a step that exist, so it can be finished. */
export function reviveSession(
  stored: StoredRingSession,
  { alarms, settings }: Moment,
  zone: Zone,
): RingSession {
  const { alarmId: id, startedAt: createdAt } = stored;
  const { hour, minute } = localTime(Date.parse(createdAt), zone);
  const alarm =
    stored.alarm ??
    alarms.find((saved) => saved.id === id) ??
    newAlarm({ id, hour, minute, createdAt }, settings);
  const currentStep = Math.min(stored.currentStep, alarm.quests.length - 1);
  return { ...stored, alarm, currentStep };
}

/** At a start, an alarm rings if either the session or the phone says so. */
export function resumeRing(
  stored: RingSession | null,
  { sounding, sunrise }: Omit<RingStatus, "events">,
  moment: Moment,
): Transition {
  let session = stored;
  // What each fire means for its alarm is recorded from the phone's event.
  for (const due of sounding) {
    session = joinRing(session, due, due.atMillis, moment).session;
  }

  if (!session || !isSounding(session)) {
    const alarm = sunrise && snapshot(sunrise, moment);
    return {
      session: alarm && openSession(alarm, "pre", moment.now),
      effects: [],
    };
  }

  session = inOrderHeard(session, sounding, moment.now);
  const effects = soundingAlarms(session).map(({ id }): RingEffect => ({
    type: "startRinging",
    alarmId: id,
  }));
  effects.push(applyVolume(session));
  if (session.state === "questing") effects.push(restartTimeout);

  // Only the wall clock knows how long it rang while the app was gone.
  const sinceStart = moment.now - Date.parse(session.startedAt);
  const ringMs = Math.max(session.ringMs, sinceStart);
  return { session: { ...session, state: "ringing", ringMs }, effects };
}

/** If either side lost its record, the screen follows what the phone plays. */
function inOrderHeard(
  session: RingSession,
  sounding: DueAlarm[],
  now: number,
): RingSession {
  const alarms = soundingAlarms(session);
  const played = sounding.flatMap(({ alarm }) =>
    alarms.filter(({ id }) => id === alarm.id),
  );
  const [first = session.alarm, ...waiting] = new Set([...played, ...alarms]);
  const heard =
    first === session.alarm ? session : openSession(first, "ringing", now);
  return { ...heard, waiting };
}
