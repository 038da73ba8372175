import { startRoust } from "#/app/startRoust";
import { ringSessionAtom, sendRingEventAtom } from "#/atoms/ring";
import {
  journalAtom,
  savedAlarmsAtom,
  savedSettingsAtom,
  storageTroubleAtom,
} from "#/atoms/saved";
import { FIRST_SETTINGS } from "#/models/Settings";

import { Handset } from "../phone/Handset";
import { freshMemory } from "../phone/memory";
import { AppProcess } from "./AppProcess";

const frozenTime = { read: () => 0, wakeAfter() {} };

export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** The real app, without its screens, on an in-memory phone whose time stands still. */
export class FakePhone {
  disk = new Map();
  /** What the app has written to the device's log. */
  logged = [];
  /** What a listen button is playing. */
  auditioned = null;
  /** Device parts that a test adds, such as a scripted camera. */
  extraParts = {};
  /** The `beforeCall` that each new process starts with. */
  beforeCall = () => {};

  constructor({
    now = "2027-01-11T06:00:00Z",
    zone = "UTC",
    uses24Hours = true,
    ...stored
  } = {}) {
    const memory = freshMemory({
      wallOffset: Date.parse(now),
      zone,
      uses24Hours,
    });
    this.handset = new Handset(memory, frozenTime);
    const settings = { ...FIRST_SETTINGS, onboardingDone: true };
    for (const [key, value] of Object.entries({ settings, ...stored })) {
      this.disk.set(
        key,
        typeof value === "string" ? value : JSON.stringify(value),
      );
    }
  }

  static async started(options) {
    const phone = new FakePhone(options);
    await phone.startApp();
    return phone;
  }

  /** Starts a new process, in place of any that is running. */
  async startApp() {
    this.kill();
    this.handset.openApp();
    const { scheduler, clock, permissions, display, motion } = this.handset;
    this.process = new AppProcess({
      scheduler,
      clock,
      permissions,
      display,
      motion,
      assistant: this.handset.assistant,
      languages: this.handset.languages,
      feedback: {
        haptic() {},
        audition: (soundId, volume) => {
          this.auditioned = { soundId, volume };
          return () => (this.auditioned = null);
        },
      },
      storage: this.handset.storageOver({
        getItem: async (key) => this.disk.get(key) ?? null,
        setItem: async (key, value) => void this.disk.set(key, value),
      }),
      log: { error: (what, cause) => this.logged.push({ what, cause }) },
      ...this.extraParts,
    });
    this.process.beforeCall = this.beforeCall;
    this.store = await startRoust(this.process.device);
    await settled();
    await this.advance(0);
  }

  kill() {
    this.process?.kill();
  }

  reboot(offForMs = 0, clockAt = undefined) {
    this.kill();
    this.handset.powerOff();
    this.handset.powerOn(offForMs, clockAt);
  }

  async advance(ms) {
    this.handset.clock.advance(ms);
    await settled();
  }

  advanceTo(iso) {
    return this.advance(Date.parse(iso) - this.handset.clock.now());
  }

  async act(actionAtom, ...args) {
    await this.store.set(actionAtom, ...args);
    await settled();
  }

  async send(event) {
    const { id: sessionId, currentStep: step } = this.session ?? {};
    this.store.get(sendRingEventAtom)({ sessionId, step, ...event });
    await settled();
  }

  async finishChain() {
    const { alarm, currentStep } = this.session;
    await this.send({ type: "questStarted" });
    for (let step = currentStep; step < alarm.quests.length; step += 1) {
      await this.send({ type: "stepCompleted" });
    }
  }

  get session() {
    return this.store.get(ringSessionAtom);
  }

  get alarms() {
    return this.store.get(savedAlarmsAtom);
  }

  get settings() {
    return this.store.get(savedSettingsAtom);
  }

  get journal() {
    return this.store.get(journalAtom);
  }

  get trouble() {
    return this.store.get(storageTroubleAtom);
  }

  get sound() {
    return this.handset.alarms.sound();
  }

  /** The armed requests, as ISO times. */
  armed(kind = "main") {
    return this.handset.alarms
      .requests()
      .filter((request) => request.kind === kind)
      .map(({ atMillis }) =>
        new Date(atMillis).toISOString().replace(":00.000", ""),
      );
  }

  /** The arguments of each call that this process has made to the device. */
  callsTo(method) {
    return this.process.calls
      .filter(({ name }) => name === method)
      .map(({ args }) => args);
  }

  get haptics() {
    return this.callsTo("feedback.haptic").flat();
  }

  stored(key) {
    return JSON.parse(this.disk.get(key));
  }
}
