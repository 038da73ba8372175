import type { Cancel } from "./Device";

type Haptic = "tick" | "success" | "failure";

export interface Feedback {
  haptic(kind: Haptic): void;
  /** Loops a built-in or own sound as loud as it would ring. A real alarm ends it. */
  audition(soundId: string, volume: number): Cancel;
}
