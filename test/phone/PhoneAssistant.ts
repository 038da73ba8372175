import uuid from "react-native-uuid";

import type { Assistant, VoiceRequest } from "#/core/device/Assistant";
import type { Clock } from "#/core/device/Clock";

import type { PhoneDisplay } from "./PhoneDisplay";
import { Signal } from "./Signal";

export type AlarmExtras = Omit<VoiceRequest, "id" | "askedAt">;

/** Stands in for `SetAlarmActivity` and the file in which it keeps requests. */
export class PhoneAssistant implements Assistant {
  private asked = new Signal();
  readonly onRequest = this.asked.listen;

  constructor(
    private memory: { voiceRequests: VoiceRequest[] },
    private clock: Clock,
    private display: PhoneDisplay,
    private changed: Signal,
  ) {}

  askForAlarm(extras: AlarmExtras = {}): void {
    const request = { ...extras, id: uuid.v4(), askedAt: this.clock.now() };
    this.memory.voiceRequests = [...this.waiting(), request];
    this.display.setAppOpen(true);
    this.asked.emit();
  }

  waiting(): VoiceRequest[] {
    return this.memory.voiceRequests;
  }

  settle(id: string): void {
    this.memory.voiceRequests = this.waiting().filter((kept) => kept.id !== id);
    this.changed.emit();
  }
}
