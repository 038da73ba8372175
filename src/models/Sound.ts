import * as v from "valibot";

import { amountSchema, idSchema, instantSchema } from "./fields";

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

export const MAX_OWN_SOUNDS = 20;
export const MAX_SOUND_MEGABYTES = 30;

/** One sound, or several in turn in its place. */
export interface SoundChoice {
  soundId: string;
  soundIds?: string[];
}

/** A sound that the user added. The phone keeps its audio under the same id. */
export const ownSoundSchema = v.object({
  id: idSchema,
  name: v.string(),
  durationMs: amountSchema,
  createdAt: instantSchema,
});

export type OwnSound = v.InferOutput<typeof ownSoundSchema>;

/** The first of the candidates that is built in. */
export function playableSound(...candidates: string[]): SoundId {
  return candidates.find(isBuiltIn) ?? STANDARD_SOUND;
}

/** A sound that is gone gives way to the default. */
export function soundOrDefault(
  soundId: string,
  defaultSoundId: string,
  ownSounds: OwnSound[],
): string {
  const found = [soundId, defaultSoundId].find((id) => exists(id, ownSounds));
  return found ?? STANDARD_SOUND;
}

/** The ticked sounds that are still here, or else the alarm's one sound. */
export function soundsInTurn(
  { soundId, soundIds = [] }: SoundChoice,
  defaultSoundId: string,
  ownSounds: OwnSound[],
): string[] {
  const ticked = [...new Set(soundIds)].filter((id) => exists(id, ownSounds));
  if (ticked.length > 0) return ticked;
  return [soundOrDefault(soundId, defaultSoundId, ownSounds)];
}

function exists(id: string, ownSounds: OwnSound[]): boolean {
  return isBuiltIn(id) || ownSounds.some((own) => own.id === id);
}

export function isBuiltIn(id: string): id is SoundId {
  return SOUND_IDS.some((known) => known === id);
}
