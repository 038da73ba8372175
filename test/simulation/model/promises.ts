export const RINGS =
  "A due alarm is heard at its volume, or is missed for a true cause";
export const NOTHING_ELSE = "Nothing else rings";
export const KEEPS_SOUNDING =
  "Only a finished chain or the timeout stops the sound";
export const CAN_FINISH = "A sounding alarm can always be finished";
export const NOTHING_LOST = "No saved alarm is lost";

export class Objection extends Error {}

export function raiseObjection(promise, detail) {
  throw new Objection(`${promise}: ${detail}`);
}
