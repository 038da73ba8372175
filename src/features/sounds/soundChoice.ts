import {
  isBuiltIn,
  type OwnSound,
  SOUND_IDS,
  type SoundChoice,
  STANDARD_SOUND,
} from "#/models/Sound";

export const FEWEST_IN_TURN = 2;

/** What "Different each morning" starts with: where it can, nothing gentler than now. */
export function firstTurns(currentId: string, ownSounds: OwnSound[]): string[] {
  const all = [...SOUND_IDS, ...ownSounds.map(({ id }) => id)];
  const gentlest = all.indexOf(
    isBuiltIn(currentId) ? currentId : STANDARD_SOUND,
  );
  return all.slice(Math.min(gentlest, all.length - FEWEST_IN_TURN));
}

export function isChosen(id: string, choice: SoundChoice): boolean {
  return choice.soundIds?.includes(id) ?? choice.soundId === id;
}

/** Ticks a sound, or makes it the only one. */
export function withSound(id: string, choice: SoundChoice): SoundChoice {
  const { soundId, soundIds } = choice;
  return soundIds
    ? { soundId, soundIds: [...new Set([...soundIds, id])] }
    : { soundId: id, soundIds };
}

export function unticked(id: string, choice: SoundChoice): SoundChoice {
  const soundIds = choice.soundIds?.filter((other) => other !== id);
  return { soundId: choice.soundId, soundIds };
}

/** With too few to take turns, it is a plain choice of one sound again. */
export function settled({ soundId, soundIds = [] }: SoundChoice): SoundChoice {
  return soundIds.length >= FEWEST_IN_TURN
    ? { soundId, soundIds }
    : { soundId: soundIds[0] ?? soundId, soundIds: undefined };
}

/** The choice once a sound is deleted, or undefined if it never named that sound. */
export function afterDeleting(
  id: string,
  choice: SoundChoice,
  replacementId: string,
): SoundChoice | undefined {
  if (choice.soundId !== id && !isChosen(id, choice)) return;
  const soundId = choice.soundId === id ? replacementId : choice.soundId;
  return settled(unticked(id, { ...choice, soundId }));
}

/** The default sound, once this one is deleted. */
export function defaultWithout(id: string, defaultSoundId: string): string {
  return defaultSoundId === id ? STANDARD_SOUND : defaultSoundId;
}
