import { type Alarm, newAlarm } from "#/models/Alarm";
import type { QrCode } from "#/models/QrCode";
import { FIRST_SETTINGS } from "#/models/Settings";

const createdAt = "2027-01-01T12:00:00.000Z";

export const SAMPLE_CODES: QrCode[] = [
  {
    id: "sample-kitchen",
    name: "Kitchen",
    payload: "wq:7c1f4be09a3d52867e0b94d1c6a8f325",
    createdAt,
  },
  {
    id: "sample-door",
    name: "Front door",
    payload: "wq:e48a06d3b7f1259c80d4a6137fb9c52e",
    createdAt,
  },
];

const samples: (Pick<Alarm, "id" | "hour" | "minute"> & Partial<Alarm>)[] = [
  {
    id: "sample-shift",
    hour: 6,
    minute: 30,
    label: "Early shift",
    repeatDays: [1, 2, 3, 4, 5],
    soundId: "klaxon",
    preAlarmMinutes: 20,
    volumeLock: true,
    quests: [
      { id: "shift-hold", type: "simple", holdSeconds: 5 },
      { id: "shift-math", type: "math", difficulty: "medium", problemCount: 3 },
      { id: "shift-code", type: "qr", qrCodeId: "sample-kitchen" },
    ],
  },
  {
    id: "sample-run",
    hour: 9,
    minute: 0,
    label: "Long run",
    repeatDays: [6],
    quests: [
      { id: "run-shake", type: "shake", shakeCount: 30 },
      { id: "run-cup", type: "object", objectClass: "cup" },
    ],
  },
  { id: "sample-nap", hour: 14, minute: 15, label: "Nap", enabled: false },
];

export const SAMPLE_ALARMS: Alarm[] = samples.map((fields) =>
  newAlarm({ createdAt, ...fields }, FIRST_SETTINGS),
);
