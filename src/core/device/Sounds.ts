export interface PickedSound {
  uri: string;
  /** A file's name or a tone's title. It is only ever shown. */
  name: string;
  /** Not every source tells. */
  bytes: number | null;
}

interface KeptSound {
  /** Made from the content, so the same audio has the same id on any phone. */
  id: string;
  durationMs: number;
}

export const SOUND_REFUSALS = [
  "unreadable",
  "empty",
  "tooLarge",
  "notAudio",
] as const;

export type SoundRefusal = (typeof SOUND_REFUSALS)[number];

/** Roust's copies of the user's own sounds, which play before the first unlock too. */
export interface Sounds {
  /** Both open the phone's own chooser, and give null if the user backs out. */
  pickFile(): Promise<PickedSound | null>;
  pickTone(): Promise<PickedSound | null>;
  /** Keeps a copy only if it plays. Rejects if the copy cannot be written. */
  keep(uri: string, maxBytes: number): Promise<KeptSound | SoundRefusal>;
  remove(id: string): Promise<void>;
}
