import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  scheduleExact(
    atMillis: number,
    kind: string,
    alarm: CodegenTypes.UnsafeObject,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  canScheduleExact(): boolean;
  rearm(): Promise<CodegenTypes.UnsafeObject[]>;

  // Each returns whether anything still sounds. A void method would run later,
  // on another thread, and `ringStatus` could overtake it.
  startRinging(alarmId: string): boolean;
  stopRinging(alarmId: string): boolean;
  stopSunrise(): boolean;
  setVolumeLock(level: number, on: boolean): boolean;
  setTimers(timeoutMs: number, deadlineMs: number | null): boolean;
  acknowledge(throughSequence: number): boolean;

  ringStatus(): CodegenTypes.UnsafeObject;
  readonly onEventsWaiting: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustScheduler");
