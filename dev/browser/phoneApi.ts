import type { CodeFormat, FrameLabel } from "#/core/device/Camera";
import type { Permission } from "#/core/device/Permissions";

import type { HeardSound } from "../../test/phone/AlarmService";
import type { Handset, PhoneButton } from "../../test/phone/Handset";
import type { AlarmRequest, Call } from "../../test/phone/logic/state";
import type { AlarmExtras } from "../../test/phone/PhoneAssistant";
import type { Lens } from "../camera/Lens";
import { localeIn } from "./language";
import { checkedZone } from "./loadHandset";

interface PhoneState {
  now: number;
  sound: Omit<HeardSound, "file"> | null;
  requests: AlarmRequest[];
  notifications: string[];
  locked: boolean;
}

/** `window.phone`: what the panel and the browser tests do to the phone. */
interface PhoneApi {
  state(): PhoneState;
  advance(ms: number): void;
  setTime(ms: number): void;
  setTimeZone(zone: string): void;
  /** The language list, as "de-CH" or "sv-SE,pl-PL". */
  setLocale(list: string): void;
  press(button: PhoneButton): void;
  lock(): void;
  unlock(): void;
  /** The phone stays off for this long. */
  reboot(offMs?: number): void;
  setCall(call: Call): void;
  /** A `SET_ALARM` request, with Android's own values: Sunday is 1. */
  askForAlarm(extras?: AlarmExtras): void;
  setPermission(permission: Permission, granted: boolean): void;
  accelerate(g: number): void;
  /** One scan of this code. */
  showCode(payload: string, format?: CodeFormat): void;
  /** One frame with these labels. */
  showLabels(labels: FrameLabel[]): void;
  /** The camera fails to open. */
  breakCamera(): void;
  /** The camera reports no error, and gives no frames. */
  stallCamera(): void;
  failWrites(on: boolean): void;
  /** That device call, such as `motion.onSample`, throws until a reload. */
  failCall(name: string): void;
}

export function phoneApi(
  handset: Handset,
  lens: Lens,
  failingCalls: Set<string>,
): PhoneApi {
  const { clock, display, memory, alarms } = handset;
  return {
    state() {
      const sound = alarms.sound();
      return {
        now: clock.now(),
        sound: sound && { kind: sound.kind, volume: sound.volume },
        requests: alarms.requests(),
        notifications: handset.notifications(),
        locked: memory.locked,
      };
    },
    advance(ms) {
      clock.advance(ms);
      // The wall clock is whole milliseconds, so it can be due just before its timer.
      alarms.run("tick");
    },
    setTime: (ms) => handset.setTime(ms),
    setTimeZone: (zone) => handset.changeClock({ zone: checkedZone(zone) }),
    setLocale: (list) => handset.setLocale(localeIn(list)),
    press: (button) => handset.press(button),
    lock: () => display.setLocked(true),
    unlock: () => display.setLocked(false),
    setCall: (call) => handset.setCall(call),
    askForAlarm: (extras) => handset.assistant.askForAlarm(extras),
    reboot(offMs) {
      handset.powerOff();
      handset.powerOn(offMs);
      location.reload();
    },
    setPermission: (permission, granted) =>
      handset.setPermission(permission, granted),
    accelerate: (g) => handset.motion.accelerate(g),
    showCode: (payload, format) =>
      lens.glimpsed.emit({ kind: "code", payload, format }),
    showLabels: (labels) => lens.glimpsed.emit({ kind: "object", labels }),
    breakCamera: () => lens.setCondition("broken"),
    stallCamera: () => lens.setCondition("stalled"),
    failWrites: (on) => handset.failWrites(on),
    failCall: (name) => void failingCalls.add(name),
  };
}
