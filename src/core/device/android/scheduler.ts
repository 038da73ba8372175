import type {
  AlarmScheduler,
  MirrorEntry,
  RingStatus,
} from "../AlarmScheduler";
import { cancelOf } from "./cancelOf";
import type { Spec } from "./specs/NativeRoustScheduler";

/** Codegen cannot import our types, so `Messages.kt` vouches for the shapes. */
export function createScheduler(native: Spec): AlarmScheduler {
  return {
    // Kotlin derives the same id, as it must when it re-arms on its own.
    scheduleExact: (_id, atMillis, kind, alarm, local) =>
      native.scheduleExact(atMillis, kind, alarm, local),
    cancel: (id) => native.cancel(id),
    canScheduleExact: () => native.canScheduleExact(),
    rearm: () => native.rearm(),
    mirror: () => native.mirror() as MirrorEntry[],
    startRinging: (alarmId) => native.startRinging(alarmId),
    stopRinging: (alarmId, swaps) => native.stopRinging(alarmId, swaps),
    withdrawRing: (alarmId) => native.withdrawRing(alarmId),
    finishEarly: (...values) => native.finishEarly(...values),
    passCheck: () => native.passCheck(),
    stopSunrise: () => native.stopSunrise(),
    setVolumeLock: (level, on) => native.setVolumeLock(level, on),
    setIdleDeadline: (afterMs) => native.setIdleDeadline(afterMs),
    ringStatus: () => native.ringStatus() as RingStatus,
    onChange: (listener) =>
      cancelOf(native.onChange((status) => listener(status as RingStatus))),
    acknowledge: (throughSequence) => native.acknowledge(throughSequence),
  };
}
