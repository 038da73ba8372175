import { newAlarm } from "#/models/Alarm";
import { FIRST_SETTINGS } from "#/models/Settings";

let made = 0;

export const hold = (holdSeconds = 2) => ({
  id: `step-${++made}`,
  type: "simple",
  holdSeconds,
});

/** A one-off at 07:00 with the shortest hold, unless the fields say otherwise. */
export const anAlarm = (fields = {}) =>
  newAlarm(
    {
      id: `alarm-${++made}`,
      hour: 7,
      minute: 0,
      createdAt: "2027-01-01T00:00:00.000Z",
      quests: [hold()],
      ...fields,
    },
    FIRST_SETTINGS,
  );

export const DAILY = [0, 1, 2, 3, 4, 5, 6];
