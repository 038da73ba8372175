import type { KeyValueStorage, Languages } from "#/core/device/Device";
import type { Permission, Permissions } from "#/core/device/Permissions";
import { timeText } from "#/core/time/timeText";
import { fieldsOf } from "#/core/time/wallClock";

import { Accelerometer } from "./Accelerometer";
import { AlarmService } from "./AlarmService";
import { askedCheck, type Call, sunriseOf } from "./logic/state";
import type { PhoneLocale, PhoneMemory } from "./memory";
import { PhoneAssistant } from "./PhoneAssistant";
import { PhoneClock, type TimeSource } from "./PhoneClock";
import { PhoneDisplay } from "./PhoneDisplay";
import { PhoneScheduler } from "./PhoneScheduler";
import { Signal } from "./Signal";

export type PhoneButton = "volumeDown" | "back" | "home";

/** An Android phone as far as Roust can tell, with no browser in it. */
export class Handset {
  readonly changed = new Signal();
  readonly clock: PhoneClock;
  readonly alarms: AlarmService;
  readonly scheduler: PhoneScheduler;
  readonly display: PhoneDisplay;
  readonly motion: Accelerometer;
  readonly assistant: PhoneAssistant;
  readonly languages: Languages = { preferred: () => this.memory.languages };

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
    this.alarms = new AlarmService(memory, this.clock);
    this.scheduler = new PhoneScheduler(memory, this.alarms);
    this.display = new PhoneDisplay(memory, this.changed);
    this.motion = new Accelerometer(this.clock);
    this.assistant = new PhoneAssistant(
      memory,
      this.clock,
      this.display,
      this.changed,
    );
    this.alarms.changed.listen((beganToSound) => {
      const { notifications, fullScreen } = memory.grants;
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
    const { grants, missedNotices, uses24Hours, forceStopped } = this.memory;
    if (!grants.notifications || forceStopped) return [];
    const { state } = this.alarms;
    const sunrise = sunriseOf(state);
    const about = (
      title: string,
      due?: { local: string; label: string } | null,
    ): string[] => {
      if (!due) return [];
      const time = timeText(fieldsOf(due.local), uses24Hours);
      return [[title, time, due.label].filter(Boolean).join(" · ")];
    };
    return [
      ...about("Alarm", state.ring?.queue[0].occurrence),
      ...about("Still up?", askedCheck(state)?.occurrence),
      ...about("Sunrise", sunrise && { ...sunrise.alarm, ...sunrise.next }),
      ...missedNotices.flatMap((due) => about("Missed alarm", due)),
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

  setLocale(locale: Partial<PhoneLocale>): void {
    Object.assign(this.memory, locale);
    this.clock.changed.emit();
    this.changed.emit();
  }

  press(button: PhoneButton): void {
    if (button === "volumeDown") return this.alarms.pressVolumeDown();
    if (this.display.foreground() !== "app") return;
    if (button === "back" && this.display.pressBack()) return;
    this.display.setAppOpen(false);
    const { grants } = this.memory;
    if (this.alarms.state.ring && grants.returnAfterHome)
      this.display.setAppOpen(true);
  }

  setPermission(permission: Permission, granted: boolean): void {
    this.memory.grants[permission] = granted;
    this.alarms.run("tick");
    this.display.resumeApp();
  }

  failWrites(on: boolean): void {
    this.memory.writesFail = on;
    this.changed.emit();
  }

  setCall(call: Call): void {
    this.memory.call = call;
    this.alarms.run("tick");
  }

  /** The caller ends the app's process. */
  powerOff(): void {
    this.alarms.run("rearm");
  }

  /** `clockAt` is a wrong time to boot with. */
  powerOn(offForMs: number = 0, clockAt?: number): void {
    this.clock.powerCycle(offForMs);
    if (clockAt !== undefined) {
      this.memory.wallOffset += clockAt - this.clock.now();
    }
    this.memory.boot += 1;
    this.memory.missedNotices = [];
    this.memory.call = "none";
    this.alarms.restart();
  }

  /** The caller ends the app's process. Nothing rings until `openApp`. */
  forceStop(): void {
    this.alarms.run("rearm");
    this.memory.forceStopped = true;
    this.memory.missedNotices = [];
    this.changed.emit();
  }

  /** As the app's process starts. */
  openApp(): void {
    this.memory.forceStopped = false;
    this.alarms.restart();
  }
}
