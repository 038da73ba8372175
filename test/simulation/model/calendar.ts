// The model's own sense of time, from Intl alone. A "wall" time is a local
// date and time, counted in milliseconds as if it were UTC.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const formats = new Map();
const dailyShifts = new Map();

function readWall(instant, timeZone) {
  if (!formats.has(timeZone)) {
    const style = { timeZone, dateStyle: "short", timeStyle: "medium" };
    formats.set(timeZone, new Intl.DateTimeFormat("sv", style));
  }
  const text = formats.get(timeZone).format(instant);
  return Date.parse(`${text.replace(" ", "T")}Z`) + (instant % SECOND);
}

/** How far the wall clock is ahead two days before this time, and two after. */
function shiftsAround(time, zone) {
  return [-2, 2].map((days) => {
    const midnight = (Math.floor(time / DAY) + days) * DAY;
    const key = zone + midnight / DAY;
    if (!dailyShifts.has(key)) {
      dailyShifts.set(key, readWall(midnight, zone) - midnight);
    }
    return dailyShifts.get(key);
  });
}

export function wallAt(instant, zone) {
  const [before, after] = shiftsAround(instant, zone);
  return before === after ? instant + before : readWall(instant, zone);
}

/** The wall time at which daylight saving starts or ends within a day, if any. */
export function wallChangeAfter(instant, zone) {
  const shift = (at) => wallAt(at, zone) - at;
  if (shift(instant) === shift(instant + DAY)) return null;
  let at = instant - (instant % HOUR) + HOUR;
  while (shift(at) === shift(instant)) at += HOUR / 2;
  return at + shift(instant);
}

/** A repeated time is the first of the two. A skipped one moves on by the gap. */
export function whenWallShows(wall, zone) {
  const [before, after] = shiftsAround(wall, zone);
  if (before === after) return { wall, at: wall - before };
  const instants = [wall - before, wall - after].filter(
    (instant) => readWall(instant, zone) === wall,
  );
  const oddity = ["skipped", undefined, "repeated"][instants.length];
  return { wall, at: instants[0] ?? wall - before, oddity };
}

/** The first occurrence after an instant, leaving out those that have rung. */
export function occurrenceAfter(instant, zone, rule, rung) {
  const { hour, minute, repeatDays } = rule;
  const someDaysBack = (Math.floor(instant / DAY) - 2) * DAY;
  for (let wall = someDaysBack + hour * HOUR + minute * MINUTE; ; wall += DAY) {
    const weekday = new Date(wall).getUTCDay();
    if (repeatDays.length > 0 && !repeatDays.includes(weekday)) continue;
    const occurrence = whenWallShows(wall, zone);
    if (occurrence.at > instant && !rung.has(wall)) return occurrence;
  }
}

export function wallText(wall) {
  return new Date(wall).toISOString().slice(0, 23).replace("T", " ");
}
