import type { Cancel } from "#/core/device/Device";
import type { Display, KeyStroke } from "#/core/device/Display";

import type { PhoneMemory } from "./memory";
import { Signal } from "./Signal";

type Foreground = "app" | "lockScreen" | "launcher";

interface KeyClaim {
  taken: string[];
  listener(stroke: KeyStroke): void;
}

/** Stands in for the window manager: what is in front, and how bright. */
export class PhoneDisplay implements Display {
  brightness: number | null = null;
  private appIsOpen = true;
  private overLockScreen = false;
  private backListeners: (() => boolean)[] = [];
  private keyClaims: KeyClaim[] = [];
  private visibility = new Signal<boolean>();
  readonly onVisibilityChange = this.visibility.listen;

  constructor(
    private memory: PhoneMemory,
    private changed: Signal,
  ) {}

  foreground(): Foreground {
    const { locked } = this.memory;
    if (this.appIsOpen && (!locked || this.overLockScreen)) return "app";
    return locked ? "lockScreen" : "launcher";
  }

  setAppOpen(open: boolean): void {
    this.rearrange(() => (this.appIsOpen = open));
  }

  /** Locking sends the app back, unless it shows over the lock screen. */
  setLocked(locked: boolean): void {
    this.rearrange(() => {
      this.memory.locked = locked;
      this.appIsOpen = !locked || this.overLockScreen;
    });
  }

  /** As after a visit to the system settings. */
  resumeApp(): void {
    if (this.foreground() === "app") this.visibility.emit(true);
    this.changed.emit();
  }

  pressBack(): boolean {
    return this.backListeners.some((listener) => listener());
  }

  onBack(listener: () => boolean): Cancel {
    this.backListeners = [listener, ...this.backListeners];
    return () => {
      this.backListeners = this.backListeners.filter(
        (kept) => kept !== listener,
      );
    };
  }

  /** Returns whether the app has taken the key from its views. */
  strike(stroke: KeyStroke): boolean {
    const claim = this.keyClaims.at(-1);
    if (!claim || this.foreground() !== "app") return false;
    claim.listener(stroke);
    return claim.taken.includes(stroke.key);
  }

  onKey(taken: string[], listener: KeyClaim["listener"]): Cancel {
    const claim = { taken, listener };
    this.keyClaims.push(claim);
    return () => {
      this.keyClaims = this.keyClaims.filter((kept) => kept !== claim);
    };
  }

  /** This phone is JavaScript too, so it has no screen to offer when that fails. */
  heartbeat(): void {}

  showOverLockScreen(on: boolean): void {
    this.rearrange(() => {
      if (this.overLockScreen && !on && this.memory.locked)
        this.appIsOpen = false;
      this.overLockScreen = on;
    });
  }

  setBrightness(level: number | null): void {
    this.brightness = level;
    this.changed.emit();
  }

  private rearrange(change: () => void): void {
    const wasVisible = this.foreground() === "app";
    change();
    const isVisible = this.foreground() === "app";
    if (isVisible !== wasVisible) this.visibility.emit(isVisible);
    this.changed.emit();
  }
}
