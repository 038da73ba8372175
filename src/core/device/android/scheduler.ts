import type {
  AlarmRequest,
  AlarmScheduler,
  RingStatus,
} from "../AlarmScheduler";
import { cancelOf } from "./cancelOf";
import type { Spec } from "./specs/NativeRoustScheduler";

/** Codegen cannot import our types, so `Messages.kt` vouches for the shapes. */
export function createScheduler(native: Spec): AlarmScheduler {
  const ringStatus = (): RingStatus => native.ringStatus() as RingStatus;

  return {
    // Kotlin derives the same id, as it must when it re-arms on its own.
    scheduleExact: (_id, atMillis, kind, alarm) =>
      native.scheduleExact(atMillis, kind, alarm),
    cancel: (id) => native.cancel(id),
    canScheduleExact: () => native.canScheduleExact(),
    rearm: () => native.rearm() as Promise<AlarmRequest[]>,
    startRinging: (alarmId) => native.startRinging(alarmId),
    stopRinging: (alarmId) => native.stopRinging(alarmId),
    stopSunrise: () => native.stopSunrise(),
    setVolumeLock: (level, on) => native.setVolumeLock(level, on),
    setTimers: (timeoutMs, deadlineMs) =>
      native.setTimers(timeoutMs, deadlineMs),
    ringStatus,
    // Read on arrival, since a list sent along could be acknowledged by then.
    onEvents: (listener) =>
      cancelOf(native.onEventsWaiting(() => listener(ringStatus().events))),
    acknowledge: (throughSequence) => native.acknowledge(throughSequence),
  };
}
