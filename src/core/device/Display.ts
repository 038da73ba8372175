import type { Cancel } from "./Device";

export interface KeyStroke {
  /** As the web's `KeyboardEvent.key`: "7", " ", "Enter", "ArrowUp". */
  key: string;
  action: "down" | "repeat" | "up";
}

export interface Display {
  /** The app came into sight, or left it. Closing the shade says `true` again. */
  onVisibilityChange(listener: (visible: boolean) => void): Cancel;
  /** The newest listener hears Back first, and returns true to keep it. */
  onBack(listener: () => boolean): Cancel;
  /** The newest listener hears a keyboard. The keys that it has `taken` reach no view. */
  onKey(taken: string[], listener: (stroke: KeyStroke) => void): Cancel;
  /** While on, the app shows over the lock screen and the screen stays awake. */
  showOverLockScreen(on: boolean): void;
  /** From 0 to 1. Null goes back to the user's own brightness. */
  setBrightness(level: number | null): void;
  /** The ringing flow is on screen. After 20 s without this, the phone offers its own hold. */
  heartbeat(): void;
}
