import type { AlarmScheduler } from "./AlarmScheduler";
import type { Assistant } from "./Assistant";
import type { Camera } from "./Camera";
import type { Clock } from "./Clock";
import type { Display } from "./Display";
import type { Feedback } from "./Feedback";
import type { Files } from "./Files";
import type { Motion } from "./Motion";
import type { Permissions } from "./Permissions";
import type { Sharing } from "./Sharing";
import type { Sounds } from "./Sounds";

/** Ends a subscription or a timer. */
export type Cancel = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Languages {
  /** The phone's language list, as "de-CH". One chosen for Roust alone is first. */
  preferred(): string[];
}

export interface Randomness {
  secureBytes(count: number): Promise<Uint8Array>;
}

/** For failures that nobody waits for. `what` holds no label or payload. */
export interface Log {
  error(what: string, cause: unknown): void;
}

/** Everything that Roust needs from a phone. Each entry point hands one in. */
export interface Device {
  scheduler: AlarmScheduler;
  clock: Clock;
  languages: Languages;
  storage: KeyValueStorage;
  permissions: Permissions;
  display: Display;
  feedback: Feedback;
  sounds: Sounds;
  motion: Motion;
  camera: Camera;
  sharing: Sharing;
  files: Files;
  randomness: Randomness;
  assistant: Assistant;
  log: Log;
}
