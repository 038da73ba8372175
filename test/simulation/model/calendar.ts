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
  return (
    Date.parse(`${text.replace(" ", "T")}Z`) +
    (instant - Math.floor(instant / SECOND) * SECOND)
  );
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

export const dateText = (wall) => new Date(wall).toISOString().slice(0, 10);

export const midnightOf = (wall) => Math.floor(wall / DAY) * DAY;

export const repeats = ({ repeatDays, rotation }) =>
  repeatDays.length > 0 || !!rotation;

export const isOnce = (rule) => !repeats(rule) && !rule.dates?.length;

/** The wall time at which a rule rings on this day, or null. */
export function ringOn(midnight, rule, pauses) {
  const { repeatDays, rotation, dates, skips, moves } = rule;
  const date = dateText(midnight);
  const turn = rotation && (midnight - Date.parse(rotation.start)) / DAY;
  const isInPattern = rotation
    ? turn >= 0 && rotation.on.includes(turn % rotation.length)
    : repeatDays.includes(new Date(midnight).getUTCDay());
  const isPaused = pauses.some(
    (pause) => pause && pause.from <= date && date <= pause.through,
  );
  const isChosen = dates?.includes(date) || (isInPattern && !isPaused);
  if (!isOnce(rule) && (!isChosen || skips?.includes(date))) return null;
  const [hour, minute] = moves?.[date]?.split(":") ?? [rule.hour, rule.minute];
  return midnight + hour * HOUR + minute * MINUTE;
}

/** The first wanted occurrence after an instant, looking ten weeks ahead. */
export function occurrenceAfter(instant, zone, rule, pauses, isWanted) {
  for (let day = -2; day < 70; day += 1) {
    const wall = ringOn(midnightOf(instant) + day * DAY, rule, pauses);
    const occurrence = wall !== null && whenWallShows(wall, zone);
    if (occurrence.at > instant && isWanted(occurrence)) return occurrence;
  }
  return null;
}

export function wallText(wall) {
  return new Date(wall).toISOString().slice(0, 23).replace("T", " ");
}
