import type { Alarm } from "#/models/Alarm";
import type { SoundId } from "#/models/Sound";

import type { Cancel } from "./Cancel";

export type RequestKind = "main" | "pre";

/** All that the phone needs to ring an alarm, and re-arm it, on its own. */
export interface MirroredAlarm extends Pick<
  Alarm,
  | "id"
  | "hour"
  | "minute"
  | "repeatDays"
  | "label"
  | "volume"
  | "vibrate"
  | "volumeLock"
  | "preAlarmMinutes"
> {
  soundId: SoundId;
  /** The local date and time that is armed, such as `2027-01-08T07:00`. */
  occurrence: string;
  /** Never rung again. The phone adds these to the ones that it has rung. */
  rungOccurrences: string[];
  /** How long it rings unanswered. */
  timeoutMs: number;
  /** Keeps its instant when the zone or the clock changes: the test alarm. */
  pinned: boolean;
  /** Its record could not be read, so the mirror holds the only copy. */
  stranded: boolean;
}

/** An occurrence of an alarm, with the instant at which it is due. */
export interface DueAlarm {
  alarm: MirroredAlarm;
  atMillis: number;
}

export interface AlarmRequest extends DueAlarm {
  /** `<alarm id>:<kind>`, since Android cannot list what is armed. */
  id: string;
  kind: RequestKind;
}

export type Happening =
  | ({ type: "fired"; firedAtMillis: number } & DueAlarm)
  /** Found 60 minutes late or more. The phone has posted "Missed alarm". */
  | ({ type: "missed" } & DueAlarm)
  /** `atMillis` is the main alarm's. Told again if that moves. */
  | ({ type: "sunriseStarted" } & DueAlarm)
  | { type: "sunriseEnded"; alarmId: string }
  /** Under the lock only. `attempts` is the count so far in this ring. */
  | { type: "volumeLowered"; alarmId: string; attempts: number }
  | { type: "deadlinePassed"; alarmId: string }
  /** The phone has stopped this ring and posted "Missed alarm". */
  | { type: "timedOut"; alarmId: string }
  /** Echoes `stopRinging`, so that a finish outlives a failed write. */
  | { type: "stopped"; alarmId: string };

/** Kept by the phone, through kills and reboots, until acknowledged. */
export type SchedulerEvent = Happening & { sequence: number };

export interface RingStatus {
  /** The alarm that is heard, then those that wait behind it. */
  sounding: DueAlarm[];
  sunrise: DueAlarm | null;
  events: SchedulerEvent[];
}

/** The half of Roust that keeps ringing when JavaScript is not running. */
export interface AlarmScheduler {
  /** Arms or replaces a request; inexactly, if exact alarms are refused. */
  scheduleExact(
    id: string,
    atMillis: number,
    kind: RequestKind,
    alarm: MirroredAlarm,
  ): Promise<void>;
  /** Cancelling a main request drops its alarm from the mirror. */
  cancel(id: string): Promise<void>;
  canScheduleExact(): boolean;
  /** Catches up on what is overdue, arms the whole mirror and lists it. */
  rearm(): Promise<AlarmRequest[]>;

  /** Rings the alarm, after any others. Does nothing if it is sounding. */
  startRinging(alarmId: string): void;
  /** The sound stops once no alarm is left waiting. */
  stopRinging(alarmId: string): void;
  stopSunrise(): void;
  /** Sets the ring's volume, 0 to 100, and whether decreases are undone. */
  setVolumeLock(level: number, on: boolean): void;
  /** Replaces the ring's two monotonic timers. */
  setTimers(timeoutMs: number, deadlineMs: number | null): void;

  ringStatus(): RingStatus;
  /** Called with every unacknowledged event whenever one is added. */
  onEvents(listener: (events: SchedulerEvent[]) => void): Cancel;
  acknowledge(throughSequence: number): void;
}
