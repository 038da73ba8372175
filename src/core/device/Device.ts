import type { AlarmScheduler } from "./AlarmScheduler";
import type { Clock } from "./Clock";
import type { Display } from "./Display";
import type { Feedback } from "./Feedback";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Permissions } from "./Permissions";

/** Everything that Roust needs from a phone. Each entry point hands one in. */
export interface Device {
  scheduler: AlarmScheduler;
  clock: Clock;
  storage: KeyValueStorage;
  permissions: Permissions;
  display: Display;
  feedback: Feedback;
}
