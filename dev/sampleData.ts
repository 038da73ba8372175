import type { Zone } from "#/core/device/Clock";
import { calendarOf, localRings } from "#/core/scheduling/calendar";
import type { Saved } from "#/core/storage/storage";
import { MINUTE_MS, SECOND_MS, toIso } from "#/core/time/units";
import {
  addDays,
  dayOf,
  instantOf,
  type LocalDate,
} from "#/core/time/wallClock";
import { type Alarm, newAlarm } from "#/models/Alarm";
import type { JournalEntry } from "#/models/Journal";
import type { QrCode } from "#/models/QrCode";
import { FIRST_SETTINGS } from "#/models/Settings";

const createdAt = "2027-01-01T12:00:00.000Z";

const CODES: QrCode[] = [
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
  {
    id: "sample-shampoo",
    name: "Shampoo",
    // From the range that shops keep for themselves, so it is nobody's product.
    payload: "2001234567893",
    format: "ean-13",
    createdAt,
  },
];

type Sample = Pick<Alarm, "id" | "hour" | "minute"> & Partial<Alarm>;

const samples = (today: LocalDate): Sample[] => [
  {
    id: "sample-shift",
    hour: 6,
    minute: 30,
    label: "Early shift",
    rotation: { start: addDays(today, -31), length: 8, on: [0, 1, 2, 3] },
    skips: [addDays(today, 3)],
    soundId: "klaxon",
    preAlarmMinutes: 20,
    volumeLock: true,
    guarded: true,
    checkMinutes: 10,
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
  {
    id: "sample-exam",
    hour: 7,
    minute: 15,
    label: "Exam",
    dates: [addDays(today, 21)],
    soundIds: ["marimba", "siren"],
    quests: [{ id: "exam-code", type: "qr", qrCodeId: "sample-shampoo" }],
  },
  {
    id: "sample-late",
    hour: 14,
    minute: 15,
    label: "Late shift",
    enabled: false,
  },
];

const SECONDS_TAKEN = [
  190, 142, 205, 108, 126, 82, 98, 0, 120, 74, 62, 70, 52, 66, 185, 108,
];

/** What was unusual, by the morning's place in the list above. */
const UNUSUAL: Record<number, Partial<JournalEntry>> = {
  7: {
    outcome: "missed",
    reason: "phoneOff",
    takenMs: undefined,
    upAt: undefined,
    checks: undefined,
  },
  13: { outcome: "early" },
  14: { dozes: 1 },
};

function morningsOf(alarm: Alarm, zone: Zone): JournalEntry[] {
  if (!alarm.rotation) return [];
  const rings = localRings(
    calendarOf(alarm, null),
    dayOf(alarm.rotation.start),
  );
  return SECONDS_TAKEN.map((seconds, index) => {
    const local = rings.next().value ?? "";
    const dueAt = instantOf(local, zone);
    const isEarly = UNUSUAL[index]?.outcome === "early";
    const seenAt = isEarly ? dueAt - 14 * MINUTE_MS : dueAt;
    return {
      id: `${alarm.id}@${dueAt}`,
      alarmId: alarm.id,
      purpose: "alarm",
      label: alarm.label,
      local,
      dueAt: toIso(dueAt),
      seenAt: toIso(seenAt),
      outcome: "answered",
      takenMs: seconds * SECOND_MS,
      upAt: toIso(seenAt + seconds * SECOND_MS),
      checks: ["passed"],
      ...UNUSUAL[index],
    };
  });
}

/** A shift worker's phone, a month into a rotation that starts again tomorrow. */
export function sampleData(
  today: LocalDate,
  zone: Zone,
): Pick<Saved, "qrCodes" | "alarms" | "journal"> {
  const alarms = samples(today).map((fields) =>
    newAlarm({ createdAt, ...fields }, FIRST_SETTINGS),
  );
  const journal = alarms.flatMap((alarm) => morningsOf(alarm, zone));
  return { qrCodes: CODES, alarms, journal };
}
