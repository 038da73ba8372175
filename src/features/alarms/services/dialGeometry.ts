export const DIAL_SIZE = 256;
export const MARK_SIZE = 44;
const OUTER_REACH = 104;
const INNER_REACH = 64;

/** A 24-hour face has 0 to 11 outside and 12 to 23 inside. */
export type DialFace = "hours12" | "hours24" | "minutes";

export function marksOn(face: DialFace): number[] {
  const length = face === "hours24" ? 24 : 12;
  return Array.from({ length }, (_, n) => (face === "minutes" ? n * 5 : n));
}

/** Where the hand points for a value: clockwise from the top, in radians. */
export function handFor(
  face: DialFace,
  value: number,
): { angle: number; reach: number } {
  return {
    angle: (2 * Math.PI * value) / placesOn(face),
    reach: face === "hours24" && value >= 12 ? INNER_REACH : OUTER_REACH,
  };
}

/** The value under a finger. On a 12-hour face it runs from 0 to 11. */
export function valueAt(face: DialFace, x: number, y: number): number {
  const [right, up] = [x - DIAL_SIZE / 2, DIAL_SIZE / 2 - y];
  const turns = Math.atan2(right, up) / (2 * Math.PI) + 1;
  const place = Math.round(turns * placesOn(face)) % placesOn(face);
  const isInside = Math.hypot(right, up) < (OUTER_REACH + INNER_REACH) / 2;
  return face === "hours24" && isInside ? place + 12 : place;
}

function placesOn(face: DialFace): number {
  return face === "minutes" ? 60 : 12;
}
