import { hash } from "node:crypto";

import { requestId } from "#/core/device/AlarmScheduler";

import type { BundlePhone } from "../BundlePhone";
import type { Engine } from "./Engine";

const STAGED_URI = "file:///cache/staged";

/** Roust's own TurboModules, each as its spec declares it, over the stand-in phone. */
export function roustModules(engine: Engine, phone: BundlePhone): object {
  const { files } = phone;
  const { assistant, clock, display, motion, permissions, scheduler } =
    phone.handset;
  let isSensing = false;

  const modules = {
    RoustAssistant: methodsOf(assistant, "waiting settle onRequest"),
    RoustClock: methodsOf(
      clock,
      "monotonic offsetAt uses24Hours firstWeekday onChange",
    ),
    RoustDetector: { modelUrl: async (name: string) => `file:///${name}` },
    RoustDisplay: {
      ...methodsOf(display, "showOverLockScreen setBrightness"),
      ...phone.recorders("heartbeat takeKeys"),
      onKey: (listener) => display.onKey([], listener),
    },
    RoustFeedback: phone.recorders("haptic startAudition stopAudition"),
    RoustFiles: {
      readText: async (uri: string) => files.get(uri),
      async stageText(text: string) {
        files.set(STAGED_URI, text);
        return STAGED_URI;
      },
    },
    RoustLog: {
      error: (message: string) => void engine.problems.push(message),
    },
    RoustMotion: {
      hasAccelerometer: () => motion.hasAccelerometer(),
      start: () => void (isSensing = true),
      stop: () => void (isSensing = false),
      onSample: (listener) =>
        motion.onSample((sample) => isSensing && listener(sample)),
    },
    RoustPermissions: methodsOf(permissions, "granted openSettings"),
    RoustPrinter: { print: async (...values) => phone.record("print", values) },
    RoustScheduler: {
      ...methodsOf(scheduler, "cancel canScheduleExact rearm mirror"),
      ...methodsOf(scheduler, "startRinging stopRinging withdrawRing"),
      ...methodsOf(scheduler, "finishEarly passCheck stopSunrise"),
      ...methodsOf(scheduler, "setVolumeLock setIdleDeadline"),
      ...methodsOf(scheduler, "ringStatus onChange acknowledge"),
      scheduleExact: (atMillis, kind, alarm, local) =>
        scheduler.scheduleExact(
          requestId(alarm.id, kind),
          atMillis,
          kind,
          alarm,
          local,
        ),
    },
    RoustSounds: {
      pickTone: async () => ({ uri: "content://tones/1", name: "Argon" }),
      keep: async (uri: string) => ({
        id: hash("sha256", uri),
        durationMs: 9000,
      }),
      remove: async (...values) => phone.record("remove", values),
    },
  };

  return mapValues(modules, (module) =>
    mapValues(module, (method, name) =>
      /^on[A-Z]/.test(name)
        ? engine.emitter(method)
        : (...values) => engine.copyIn(method(...structuredClone(values))),
    ),
  );
}

function methodsOf(part: object, names: string): object {
  return Object.fromEntries(
    names
      .split(" ")
      .map((name) => [name, (...values) => part[name](...values)]),
  );
}

function mapValues(record: object, change): object {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, change(value, name)]),
  );
}
