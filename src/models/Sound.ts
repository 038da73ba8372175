/** From gentle to brutal. Each is a file of the same name in `res/raw`. */
export const SOUND_IDS = [
  "chimes",
  "marimba",
  "pulse",
  "klaxon",
  "siren",
] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export const STANDARD_SOUND: SoundId = "pulse";

/** The first of the candidates that this release can play. */
export function playableSound(...candidates: string[]): SoundId {
  return candidates.find(isSoundId) ?? STANDARD_SOUND;
}

function isSoundId(id: string): id is SoundId {
  return SOUND_IDS.some((known) => known === id);
}
