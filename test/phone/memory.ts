import type {
  AlarmRequest,
  DueAlarm,
  SchedulerEvent,
} from "#/core/device/AlarmScheduler";
import type { Grants } from "#/core/device/Permissions";

export interface Ring {
  /** The alarm that is heard, then those that wait. */
  queue: [DueAlarm, ...DueAlarm[]];
  locked: boolean;
  attempts: number;
  /** On the monotonic clock. */
  timeoutAt: number;
  deadlineAt: number | null;
  volumeBefore: number;
}

/** What the phone itself knows, all of which outlives the app's process. */
export interface PhoneMemory {
  wallOffset: number;
  monotonicOffset: number;
  zone: string;
  uses24Hours: boolean;
  firstWeekday: number;
  grants: Grants;
  locked: boolean;
  writesFail: boolean;
  alarmVolume: number;
  requests: Record<string, AlarmRequest>;
  events: SchedulerEvent[];
  lastSequence: number;
  ring: Ring | null;
  sunrise: DueAlarm | null;
  missed: DueAlarm[];
}

export function freshMemory(overrides: Partial<PhoneMemory>): PhoneMemory {
  return {
    wallOffset: 0,
    monotonicOffset: 0,
    zone: "UTC",
    uses24Hours: false,
    firstWeekday: 0,
    grants: {
      exactAlarms: true,
      notifications: true,
      fullScreen: true,
      camera: true,
      returnAfterHome: true,
      battery: true,
      background: true,
      doNotDisturb: true,
    },
    locked: false,
    writesFail: false,
    alarmVolume: 50,
    requests: {},
    events: [],
    lastSequence: 0,
    ring: null,
    sunrise: null,
    missed: [],
    ...overrides,
  };
}
