import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export interface Spec extends TurboModule {
  scheduleExact(
    atMillis: number,
    kind: string,
    alarm: CodegenTypes.UnsafeObject,
    local: string,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  canScheduleExact(): boolean;
  rearm(): Promise<void>;
  mirror(): CodegenTypes.UnsafeObject[];

  // Each returns whether anything still sounds. A void method would run later,
  // on another thread, and `ringStatus` could overtake it.
  startRinging(alarmId: string): boolean;
  stopRinging(alarmId: string, swaps: number): boolean;
  withdrawRing(alarmId: string): boolean;
  finishEarly(
    alarmId: string,
    local: string,
    takenMs: number,
    swaps: number,
  ): boolean;
  passCheck(): boolean;
  stopSunrise(): boolean;
  setVolumeLock(level: number, on: boolean): boolean;
  setIdleDeadline(afterMs: number | null): boolean;
  acknowledge(throughSequence: number): boolean;

  ringStatus(): CodegenTypes.UnsafeObject;
  readonly onChange: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustScheduler");
