import type { Calendar, Due } from "#/core/scheduling/calendar";
import type { LocalDate, LocalDateTime } from "#/core/time/wallClock";
import type { CheckResult, JournalEntry, MissReason } from "#/models/Journal";

import type { Cancel } from "./Device";

export type RequestKind = "main" | "pre";

/** Android cannot list what is armed, so ids are derived. */
export function requestId(alarmId: string, kind: RequestKind): string {
  return `${alarmId}:${kind}`;
}

/** All that the phone needs to ring an alarm for ever, on its own. */
export interface MirroredAlarm extends Calendar {
  id: string;
  saveId: string;
  /** A nap and a test have no calendar. They shift when the clock is set. */
  purpose: JournalEntry["purpose"];
  /** Marks a one-off, which is never missed before this date. */
  onceOn: LocalDate | null;
  label: string;
  /** Taken in turn. */
  sounds: string[];
  /** Built in, for when an own sound fails or goes unanswered. */
  spareSound: string;
  volume: number;
  vibrate: boolean;
  volumeLock: boolean;
  gentleStart: boolean;
  quietQuests: boolean;
  guarded: boolean;
  preAlarmMinutes: number;
  checkMinutes: number;
  /** The saved alarm as JSON. The phone only hands it back. */
  definition: string;
  /** What else this copy was made from, such as the pause. Only handed back. */
  context: string;
}

/** An alarm in the phone's mirror. With no ring left, it stays until cancelled. */
export interface MirrorEntry extends Pick<
  MirroredAlarm,
  "id" | "definition" | "context"
> {
  next: Due | null;
  hasSunrise: boolean;
  /** Its guarded ring was near when the clock or the zone was changed. */
  staysLocked: boolean;
}

/** One due ring. */
export interface Occurrence
  extends Due, Pick<MirroredAlarm, "saveId" | "purpose" | "label"> {
  id: string;
  alarmId: string;
}

/** An alarm that the sleeper is to see now. */
export interface ShownAlarm extends Due {
  /** Names this showing. A ring that comes back after a check has a new one. */
  key: string;
  alarmId: string;
  definition: string;
}

/** The sound. All its durations are counted at the moment of reading. */
export interface Ring {
  /** Their chains are done in this order. `round` counts the checks so far. */
  queue: (ShownAlarm & { round: number })[];
  level: number;
  /** Set while the sleeper has turned it down, without the lock. */
  loweredTo: number | null;
  locked: boolean;
  attempts: number;
  /** Idle returns so far. */
  dozes: number;
  /** An idle deadline is running. */
  questing: boolean;
  /** Why it is quieter than its level, on purpose. */
  softened: "call" | "quest" | "gentleStart" | null;
  ringMs: number;
}

export type OccurrenceEvent = { occurrence: Occurrence } & (
  | { type: "fired" }
  /** Found an hour late or more, or cut off for as long. */
  | { type: "missed"; reason?: MissReason }
  | { type: "timedOut"; reason?: MissReason }
  | {
      type: "answered" | "early";
      takenMs: number;
      dozes: number;
      swaps: number;
      lastResort: boolean;
    }
  /** `round` counts from 1. */
  | { type: "checked"; round: number; result: CheckResult }
  /** It never happened: the clock or the zone was wrong. */
  | { type: "undone" }
);

export type EventBody = OccurrenceEvent | { type: "clockSet" };

/** Kept by the phone, through kills and reboots, until acknowledged. */
export type SchedulerEvent = EventBody & { sequence: number; at: number };

export interface RingStatus {
  ring: Ring | null;
  sunrise: ShownAlarm | null;
  /** "Still up?" is being asked, and the alarm rings again after `leftMs`. */
  check: (ShownAlarm & { leftMs: number }) | null;
  nextCheckAt: number | null;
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
    local: LocalDateTime,
  ): Promise<void>;
  /** Cancelling a main request drops its alarm from the mirror. */
  cancel(id: string): Promise<void>;
  canScheduleExact(): boolean;
  /** Catches up on what is overdue, and arms the whole mirror again. */
  rearm(): Promise<void>;
  mirror(): MirrorEntry[];

  /** Rings the alarm, after any others. Does nothing if it is sounding. */
  startRinging(alarmId: string): void;
  /** Its chain is finished. The sound stops once no alarm is left waiting. */
  stopRinging(alarmId: string, swaps: number): void;
  /** It rang only because its cancel never arrived. */
  withdrawRing(alarmId: string): void;
  /** "I'm up": this ring of the alarm counts as done. */
  finishEarly(
    alarmId: string,
    local: LocalDateTime,
    takenMs: number,
    swaps: number,
  ): void;
  passCheck(): void;
  stopSunrise(): void;
  /** Sets the ring's volume, 0 to 100, and whether decreases are undone. */
  setVolumeLock(level: number, on: boolean): void;
  /** A quest is open, and goes idle after this long. Null: it has closed. */
  setIdleDeadline(afterMs: number | null): void;

  ringStatus(): RingStatus;
  /** Told at each change and re-arm. The status may be stale when it arrives. */
  onChange(listener: (status: RingStatus) => void): Cancel;
  acknowledge(throughSequence: number): void;
}
