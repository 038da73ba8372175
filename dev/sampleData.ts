import { type Alarm, newAlarm } from "../src/models/Alarm";
import { FIRST_SETTINGS } from "../src/models/Settings";

const createdAt = "2027-01-01T12:00:00.000Z";

export const SAMPLE_ALARMS: Alarm[] = [
  {
    id: "sample-shift",
    hour: 6,
    minute: 30,
    label: "Early shift",
    repeatDays: [1, 2, 3, 4, 5],
    soundId: "klaxon",
  },
  { id: "sample-run", hour: 9, minute: 0, label: "Long run", repeatDays: [6] },
  { id: "sample-nap", hour: 14, minute: 15, label: "Nap", enabled: false },
].map((fields) => newAlarm({ createdAt, ...fields }, FIRST_SETTINGS));
