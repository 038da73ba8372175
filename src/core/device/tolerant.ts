/* eslint-disable no-restricted-syntax -- JavaScript's own clock is the last resort here. */
import { MINUTE_MS } from "#/core/time/units";

import type { Cancel, Device } from "./Device";

type Spares = { [Part in keyof Device]?: Partial<Device[Part]> };

const nothing = (): void => {};
const nothingToCancel = (): Cancel => nothing;

/** What stands in when a call throws, for each call that ringing can do without. */
const SPARES: Spares = {
  clock: {
    now: () => Date.now(),
    monotonic: () => Date.now(),
    offsetAt: (atMillis) => -new Date(atMillis).getTimezoneOffset() * MINUTE_MS,
    after(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    uses24Hours: () => true,
    firstWeekday: () => 0,
    onChange: nothingToCancel,
  },
  languages: { preferred: () => [] },
  scheduler: { canScheduleExact: () => false, onChange: nothingToCancel },
  permissions: {
    // Granted, so that nothing warns on a guess. Camera quests become hard math.
    granted: () => ({
      notifications: true,
      fullScreen: true,
      camera: false,
      returnAfterHome: true,
      battery: true,
      background: true,
      whileUnused: true,
      doNotDisturb: true,
    }),
  },
  display: {
    onVisibilityChange: nothingToCancel,
    onBack: nothingToCancel,
    onKey: nothingToCancel,
    heartbeat: nothing,
    showOverLockScreen: nothing,
    setBrightness: nothing,
  },
  assistant: { onRequest: nothingToCancel, settle: nothing },
  feedback: { haptic: nothing, audition: nothingToCancel },
  motion: { hasAccelerometer: () => false },
};

/** The same device, on which a fault in one of those calls is only logged. */
export function tolerant(device: Device): Device {
  const parts = Object.entries(SPARES).map(([partName, spares]) => {
    const part = device[partName as keyof Device];
    const method =
      (_part: object, name: string) =>
      (...values: unknown[]): unknown => {
        try {
          return Reflect.apply(Reflect.get(part, name), part, values);
        } catch (error) {
          if (!(name in spares)) throw error;
          device.log.error(`${partName}.${name} failed`, error);
          return Reflect.apply(Reflect.get(spares, name), spares, values);
        }
      };
    return [partName, new Proxy({}, { get: method })];
  });
  return { ...device, ...Object.fromEntries(parts) };
}
