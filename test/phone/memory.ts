import type { Occurrence } from "#/core/device/AlarmScheduler";
import type { VoiceRequest } from "#/core/device/Assistant";
import type { Grants } from "#/core/device/Permissions";

import type { AlarmState, Call } from "./logic/state";

/** What the phone itself knows, all of which outlives the app's process. */
export interface PhoneMemory {
  wallOffset: number;
  monotonicOffset: number;
  boot: number;
  zone: string;
  uses24Hours: boolean;
  firstWeekday: number;
  languages: string[];
  grants: Grants;
  locked: boolean;
  writesFail: boolean;
  /** After a force stop nothing of Roust's runs until it is opened. */
  forceStopped: boolean;
  call: Call;
  /** The alarm stream, from step 1 to `volumeSteps`. */
  volumeStep: number;
  volumeSteps: number;
  /** Kotlin's file. Null until it is first written. */
  alarmState: AlarmState | null;
  /** Each "Missed alarm" notification. */
  missedNotices: Occurrence[];
  voiceRequests: VoiceRequest[];
}

export type PhoneLocale = Pick<PhoneMemory, "languages" | "firstWeekday">;

export function freshMemory(overrides: Partial<PhoneMemory>): PhoneMemory {
  return {
    wallOffset: 0,
    monotonicOffset: 0,
    boot: 1,
    zone: "UTC",
    uses24Hours: false,
    firstWeekday: 0,
    languages: ["en-US"],
    grants: {
      exactAlarms: true,
      notifications: true,
      fullScreen: true,
      camera: true,
      returnAfterHome: true,
      battery: true,
      background: true,
      whileUnused: true,
      doNotDisturb: true,
    },
    locked: false,
    writesFail: false,
    forceStopped: false,
    call: "none",
    volumeStep: 50,
    volumeSteps: 100,
    alarmState: null,
    missedNotices: [],
    voiceRequests: [],
    ...overrides,
  };
}
