import type { Happening, RingStatus } from "#/core/device/AlarmScheduler";
import type { Outcome } from "#/core/scheduling/outcomes";
import type { Alarm } from "#/models/Alarm";
import type { SwapReason } from "#/models/QuestStep";
import type { RingSession } from "#/models/RingSession";
import type { Settings } from "#/models/Settings";

export interface RingState {
  session: RingSession | null;
  /** The monotonic time up to which the session's durations are counted. */
  countedAt: number;
  lastInputAt: number;
}

/** Names a step, so that a late or repeated report cannot touch the next. */
export interface StepAddress {
  sessionId: string;
  step: number;
}

export type SleeperEvent =
  | { type: "questStarted" }
  | { type: "input" }
  | { type: "timePassed" }
  | ({ type: "stepCompleted" } & StepAddress)
  | ({ type: "stepSwapped"; reason: SwapReason } & StepAddress)
  | { type: "sunriseTapped" }
  | { type: "closed"; sessionId: string };

export type RingEvent =
  | Happening
  | SleeperEvent
  | ({ type: "appStarted" } & Omit<RingStatus, "events">);

export type RingEffect =
  | { type: "startRinging"; alarmId: string }
  | { type: "stopRinging"; alarmId: string }
  | { type: "stopSunrise" }
  | { type: "setVolume"; level: number; locked: boolean }
  | { type: "setTimers"; timeoutMs: number; deadlineMs: number | null }
  | { type: "sendLater"; delayMs: number; event: SleeperEvent }
  | { type: "record"; outcome: Outcome };

/** What the reducer may know of the world when an event reaches it. */
export interface Moment {
  now: number;
  monotonic: number;
  alarms: Alarm[];
  settings: Settings;
}

export interface Transition {
  session: RingSession | null;
  effects: RingEffect[];
}
