import type { SoundId } from "#/models/Sound";

import type { Cancel } from "./Device";

export type Haptic = "tick" | "success" | "failure";

export interface Feedback {
  haptic(kind: Haptic): void;
  /** Loops a sound as loud as it would ring. A real alarm ends it. */
  audition(soundId: SoundId, volume: number): Cancel;
}
