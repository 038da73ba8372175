export type Permission =
  | "exactAlarms"
  | "notifications"
  | "fullScreen"
  | "camera"
  /** Drawing over other apps, which lets the ringing screen come back. */
  | "returnAfterHome"
  /** Exemption from battery optimisation. */
  | "battery"
  /** Granted unless the app's battery use is set to Restricted. */
  | "background"
  /** Granted unless Android stops the app after months without use. */
  | "whileUnused"
  /** Granted unless Do Not Disturb is blocking alarms. */
  | "doNotDisturb";

export type Grants = Record<Permission, boolean>;

export interface Permissions {
  /** Exact alarms are the scheduler's to report, with `canScheduleExact`. */
  granted(): Omit<Grants, "exactAlarms">;
  /** Shows the system's prompt, if it still will. Resolves to the answer. */
  prompt(permission: "notifications" | "camera"): Promise<PromptAnswer>;
  /** Opens the page of the system settings where this one is changed. */
  openSettings(permission: Permission): void;
}

/** `blocked`: the system no longer asks, so only its settings can grant it. */
type PromptAnswer = "granted" | "denied" | "blocked";
