import { MINUTE, wallAt, wallChangeAfter } from "../model/calendar";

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

/** All that the editor can set. Each save has a label of its own. */
export function someChoices(life) {
  const { dice } = life;
  return {
    ...someTime(life),
    label: `Save ${life.serial()}`,
    repeatDays: dice.oneOf([[], WEEK, WEEK.filter(() => dice.chance(0.5))]),
    soundId: dice.oneOf(SOUNDS),
    volume: dice.oneOf([0, 35, 80, 100]),
    vibrate: true,
    preAlarmMinutes: dice.oneOf([0, 0, 0, 10, 20, 30]),
    volumeLock: dice.chance(0.5),
    quests: someChain(dice),
  };
}
