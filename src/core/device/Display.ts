import type { Cancel } from "./Device";

export interface Display {
  /** The app came into sight, or left it. Closing the shade says `true` again. */
  onVisibilityChange(listener: (visible: boolean) => void): Cancel;
  /** The newest listener hears Back first, and returns true to keep it. */
  onBack(listener: () => boolean): Cancel;
  /** While on, the app shows over the lock screen and the screen stays awake. */
  showOverLockScreen(on: boolean): void;
  /** From 0 to 1. Null goes back to the user's own brightness. */
  setBrightness(level: number | null): void;
}
