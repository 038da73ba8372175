import type { DueAlarm } from "#/core/device/AlarmScheduler";
import type { KeyValueStorage } from "#/core/device/KeyValueStorage";
import type { Permission, Permissions } from "#/core/device/Permissions";
import { timeText } from "#/core/time/timeText";

import { Accelerometer } from "./Accelerometer";
import type { PhoneMemory } from "./memory";
import { PhoneClock, type TimeSource } from "./PhoneClock";
import { PhoneDisplay } from "./PhoneDisplay";
import { PhoneScheduler } from "./PhoneScheduler";
import { Signal } from "./Signal";

export type PhoneButton = "volumeDown" | "back" | "home";

/** An Android phone as far as Roust can tell, with no browser in it. */
export class Handset {
  readonly changed = new Signal();
  readonly clock: PhoneClock;
  readonly scheduler: PhoneScheduler;
  readonly display: PhoneDisplay;
  readonly motion: Accelerometer;

  /** Its user says yes to every prompt, and turns on whatever is shown. */
  readonly permissions: Permissions = {
    granted: () => ({ ...this.memory.grants }),
    prompt: async (permission) => {
      this.setPermission(permission, true);
      return "granted";
    },
    openSettings: (permission) => this.setPermission(permission, true),
  };

  constructor(
    readonly memory: PhoneMemory,
    timeSource: TimeSource,
  ) {
    this.clock = new PhoneClock(memory, timeSource);
    this.scheduler = new PhoneScheduler(memory, this.clock);
    this.display = new PhoneDisplay(memory, this.changed);
    this.motion = new Accelerometer(this.clock);
    this.scheduler.changed.listen((events) => {
      const { notifications, fullScreen } = memory.grants;
      const beganToSound = events.some(
        ({ type }) => type === "fired" || type === "sunriseStarted",
      );
      if (beganToSound && notifications && fullScreen)
        this.display.setAppOpen(true);
      this.changed.emit();
    });
  }

  /** The given storage, which fills up when `failWrites` says so. */
  storageOver(disk: KeyValueStorage): KeyValueStorage {
    return {
      getItem: (key) => disk.getItem(key),
      setItem: async (key, value) => {
        if (this.memory.writesFail) throw new Error("The disk is full");
        await disk.setItem(key, value);
      },
    };
  }

  notifications(): string[] {
    const { grants, ring, sunrise, missed, uses24Hours } = this.memory;
    if (!grants.notifications) return [];
    const about = (title: string, { alarm }: DueAlarm): string =>
      [title, timeText(alarm, uses24Hours), alarm.label]
        .filter(Boolean)
        .join(" · ");
    return [
      ...(ring ? [about("Alarm", ring.queue[0])] : []),
      ...(sunrise ? [about("Sunrise", sunrise)] : []),
      ...missed.map((due) => about("Missed alarm", due)),
    ];
  }

  setTime(atMillis: number): void {
    const wallOffset = this.memory.wallOffset + atMillis - this.clock.now();
    this.changeClock({ wallOffset });
  }

  changeClock(
    settings: Partial<Pick<PhoneMemory, "wallOffset" | "zone" | "uses24Hours">>,
  ): void {
    Object.assign(this.memory, settings);
    void this.scheduler.rearm();
    this.clock.changed.emit();
  }

  press(button: PhoneButton): void {
    if (button === "volumeDown") {
      return this.scheduler.update(() =>
        this.scheduler.ringer.pressVolumeDown(),
      );
    }
    if (this.display.foreground() !== "app") return;
    if (button === "back" && this.display.pressBack()) return;
    this.display.setAppOpen(false);
    const { ring, grants } = this.memory;
    if (ring && grants.returnAfterHome) this.display.setAppOpen(true);
  }

  setPermission(permission: Permission, granted: boolean): void {
    this.memory.grants[permission] = granted;
    this.display.resumeApp();
  }

  failWrites(on: boolean): void {
    this.memory.writesFail = on;
    this.changed.emit();
  }

  /** The caller ends the app's process. A ring keeps the time that it had left. */
  powerCycle(offForMs = 0): void {
    const { ring } = this.memory;
    const leftMs = ring && ring.timeoutAt - this.clock.monotonic();
    this.clock.powerCycle(offForMs);
    this.memory.missed = [];
    if (leftMs !== null) this.scheduler.ringer.setTimers(leftMs, null);
    void this.scheduler.rearm();
  }
}
