import type {
  AlarmScheduler,
  MirroredAlarm,
  MirrorEntry,
  RequestKind,
  RingStatus,
} from "#/core/device/AlarmScheduler";
import type { Cancel } from "#/core/device/Device";

import type { AlarmService } from "./AlarmService";
import { passChecks } from "./logic/check";
import { toMirrorMessage, toRingStatus } from "./logic/messages";
import {
  finishEarly,
  followWallClock,
  putRequest,
  removeRequest,
} from "./logic/mirror";
import { answer, ringAgain, setLevel, withdraw } from "./logic/ringing";
import { setIdleDeadline } from "./logic/ringTimers";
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
    const due = { local, atMillis };
    this.service.update((state) => putRequest(state, kind, alarm, due));
  }

  async cancel(id: string): Promise<void> {
    this.service.update((state) => removeRequest(state, id));
  }

  canScheduleExact(): boolean {
    return this.memory.grants.exactAlarms;
  }

  async rearm(): Promise<void> {
    this.service.update(followWallClock);
  }

  mirror(): MirrorEntry[] {
    return toMirrorMessage(this.service.state);
  }

  startRinging(alarmId: string): void {
    this.service.update((state) => ringAgain(state, alarmId));
  }

  stopRinging(alarmId: string, swaps: number): void {
    this.service.update((state) => answer(state, alarmId, swaps));
  }

  withdrawRing(alarmId: string): void {
    this.service.update((state) => withdraw(state, alarmId));
  }

  finishEarly(id: string, local: string, takenMs: number, swaps: number): void {
    const finish = { takenMs, swaps };
    this.service.update((state) => finishEarly(state, id, local, finish));
  }

  passCheck(): void {
    this.service.update(passChecks);
  }

  stopSunrise(): void {
    this.service.update((state) => (state.sunriseId = null));
  }

  setVolumeLock(level: number, on: boolean): void {
    this.service.update(({ ring }) => ring && setLevel(ring, level, on));
  }

  setIdleDeadline(afterMs: number | null): void {
    this.service.update((state) => setIdleDeadline(state, afterMs));
  }

  ringStatus(): RingStatus {
    return toRingStatus(this.service.stateNow());
  }

  onChange(listener: (status: RingStatus) => void): Cancel {
    return this.service.statusChanged.listen(listener);
  }

  acknowledge(through: number): void {
    this.service.update((state) => {
      state.events = state.events.filter(({ sequence }) => sequence > through);
    });
  }
}
