import {
  dateText,
  DAY,
  MINUTE,
  wallAt,
  wallChangeAfter,
} from "../model/calendar";

/** Changes at midnight, by half an hour and by two; both sides of the date line. */
export const ZONES = [
  "Europe/Berlin",
  "Europe/London",
  "America/New_York",
  "America/Santiago",
  "America/Nuuk",
  "Antarctica/Troll",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Auckland",
  "Pacific/Honolulu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

export const SOUNDS = ["chimes", "marimba", "pulse", "klaxon", "siren"];

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export function someChain(dice) {
  return Array.from({ length: dice.between(1, 4) }, (_, index) => ({
    id: `step-${index}`,
    ...dice.oneOf([
      { type: "simple", holdSeconds: dice.between(2, 10) },
      { type: "math", difficulty: "easy", problemCount: dice.between(1, 10) },
      { type: "shake", shakeCount: dice.between(10, 200) },
      { type: "qr", qrCodeId: "kitchen" },
      { type: "object", objectClass: "cup" },
    ]),
  }));
}

function timeOfDay(wall) {
  const date = new Date(wall);
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

/** Times crowd together, around midnight, and into an hour that clocks change. */
function someTime({ dice, model }) {
  const { now, zone } = model.time;
  const change = wallChangeAfter(now, zone);
  if (change) return timeOfDay(change + dice.between(-2, 2) * 15 * MINUTE);
  return dice.weighted([
    [5, { hour: 7, minute: dice.oneOf([0, 0, 1, 15, 30]) }],
    [2, { hour: dice.oneOf([23, 0]), minute: dice.oneOf([0, 15, 59]) }],
    [2, timeOfDay(wallAt(now, zone) + dice.between(-2, 40) * MINUTE)],
    [1, { hour: dice.between(0, 23), minute: dice.between(0, 59) }],
  ]);
}

export function someDate({ dice, model }, firstDay, lastDay) {
  const { now, zone } = model.time;
  return dateText(wallAt(now, zone) + dice.between(firstDay, lastDay) * DAY);
}

function someSchedule(life) {
  const { dice } = life;
  const length = dice.between(2, 9);
  const on = [
    0,
    ...WEEK.filter((day) => day && day < length && dice.chance(0.5)),
  ];
  const dates = [someDate(life, 0, 2), someDate(life, 2, 6)];
  const chosen = dice.weighted([
    [3, {}],
    [3, { repeatDays: WEEK }],
    [2, { repeatDays: WEEK.filter(() => dice.chance(0.5)) }],
    [2, { rotation: { start: someDate(life, -9, 3), length, on } }],
    [1, { dates }],
    [1, { repeatDays: [1, 4], dates }],
  ]);
  return { repeatDays: [], ...chosen };
}

/** All that the editor can set. Each save has a label of its own. */
export function someChoices(life) {
  const { dice } = life;
  return {
    ...someTime(life),
    label: `Save ${life.serial()}`,
    ...someSchedule(life),
    soundId: dice.oneOf(SOUNDS),
    volume: dice.oneOf([0, 35, 80, 100]),
    vibrate: true,
    preAlarmMinutes: dice.oneOf([0, 0, 0, 10, 20, 30]),
    volumeLock: dice.chance(0.5),
    gentleStart: dice.chance(0.2),
    quietQuests: dice.chance(0.2),
    guarded: dice.chance(0.2),
    checkMinutes: dice.oneOf([0, 0, 0, 0, 5, 15]),
    soundIds: dice.chance(0.2) ? SOUNDS.slice(0, 3) : undefined,
    quests: someChain(dice),
  };
}
