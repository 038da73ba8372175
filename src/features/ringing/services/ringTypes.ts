import type { SleeperEvent } from "#/atoms/ring";
import type { AlarmScheduler, RingStatus } from "#/core/device/AlarmScheduler";
import type { Alarm } from "#/models/Alarm";
import type { RingSession } from "#/models/RingSession";
import type { Settings } from "#/models/Settings";

export interface RingState {
  session: RingSession | null;
  /** The phone has not been heard from since the app started. */
  isStarting: boolean;
  /** The ring's idle returns, when the phone last told of them. */
  dozes: number;
  // These three are on the monotonic clock.
  /** Up to when the session's durations are counted. */
  countedAt: number;
  lastInputAt: number;
  /** The last input that the phone was told of. */
  reportedInputAt: number;
}

export type RingEvent =
  SleeperEvent | { type: "phoneChanged"; status: RingStatus };

type Order =
  | "startRinging"
  | "stopRinging"
  | "withdrawRing"
  | "finishEarly"
  | "passCheck"
  | "stopSunrise"
  | "setVolumeLock"
  | "setIdleDeadline";

/** A call to the scheduler: its name, then its arguments. */
export type RingEffect = {
  [Name in Order]: [Name, ...Parameters<AlarmScheduler[Name]>];
}[Order];

/** What the reducer may know of the world when an event reaches it. */
export interface RingContext {
  now: number;
  monotonic: number;
  alarms: Alarm[];
  settings: Settings;
  /** Alarms that were deleted or switched off without the phone hearing of it. */
  cancelledIds: string[];
}

export interface Transition {
  session: RingSession | null;
  effects: RingEffect[];
}

export function to(
  session: RingSession | null,
  ...effects: RingEffect[]
): Transition {
  return { session, effects };
}
