import type { AlarmScheduler } from "./AlarmScheduler";
import type { Camera } from "./Camera";
import type { Clock } from "./Clock";
import type { Display } from "./Display";
import type { Feedback } from "./Feedback";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Motion } from "./Motion";
import type { Permissions } from "./Permissions";
import type { Randomness } from "./Randomness";
import type { Sharing } from "./Sharing";

/** Everything that Roust needs from a phone. Each entry point hands one in. */
export interface Device {
  scheduler: AlarmScheduler;
  clock: Clock;
  storage: KeyValueStorage;
  permissions: Permissions;
  display: Display;
  feedback: Feedback;
  motion: Motion;
  camera: Camera;
  sharing: Sharing;
  randomness: Randomness;
}
