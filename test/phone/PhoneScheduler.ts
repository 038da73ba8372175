import type {
  AlarmScheduler,
  MirroredAlarm,
  MirrorEntry,
  RequestKind,
  RingStatus,
} from "#/core/device/AlarmScheduler";
import type { Cancel } from "#/core/device/Device";

import type { AlarmService } from "./AlarmService";
import { toMirrorMessage, toRingStatus } from "./logic/messages";
import type { PhoneMemory } from "./memory";

/** Stands in for the native alarm module. */
export class PhoneScheduler implements AlarmScheduler {
  constructor(
    private memory: PhoneMemory,
    private service: AlarmService,
  ) {}

  async scheduleExact(
    _id: string,
    atMillis: number,
    kind: RequestKind,
    alarm: MirroredAlarm,
    local: string,
  ): Promise<void> {
    this.service.run("scheduleExact", atMillis, kind, alarm, local);
  }

  async cancel(id: string): Promise<void> {
    this.service.run("cancel", id);
  }

  canScheduleExact(): boolean {
    return this.memory.grants.exactAlarms;
  }

  async rearm(): Promise<void> {
    this.service.run("rearm");
  }

  mirror(): MirrorEntry[] {
    return toMirrorMessage(this.service.state);
  }

  startRinging(alarmId: string): void {
    this.service.run("startRinging", alarmId);
  }

  stopRinging(alarmId: string, swaps: number): void {
    this.service.run("stopRinging", alarmId, swaps);
  }

  withdrawRing(alarmId: string): void {
    this.service.run("withdrawRing", alarmId);
  }

  finishEarly(id: string, local: string, takenMs: number, swaps: number): void {
    this.service.run("finishEarly", id, local, takenMs, swaps);
  }

  passCheck(): void {
    this.service.run("passCheck");
  }

  stopSunrise(): void {
    this.service.run("stopSunrise");
  }

  setVolumeLock(level: number, on: boolean): void {
    this.service.run("setVolumeLock", level, on);
  }

  setIdleDeadline(afterMs: number | null): void {
    this.service.run("setIdleDeadline", afterMs);
  }

  ringStatus(): RingStatus {
    return toRingStatus(this.service.stateNow());
  }

  onChange(listener: (status: RingStatus) => void): Cancel {
    return this.service.statusChanged.listen(listener);
  }

  acknowledge(through: number): void {
    this.service.run("acknowledge", through);
  }
}
