import assert from "node:assert/strict";

import { SECOND_MS } from "#/core/time/units";
import { FIRST_SETTINGS } from "#/models/Settings";

import { Handset } from "../phone/Handset";
import { freshMemory } from "../phone/memory";
import { type Bundle, FRAME_MS } from "./runtime/Engine";
import type { ViewNode } from "./runtime/Fabric";
import type { Scene } from "./runtime/Nitro";
import { RunningApp } from "./runtime/RunningApp";
import {
  hasName,
  isControl,
  isField,
  isSpoken,
  type Name,
  nameOf,
  reachable,
} from "./views";

const PATIENCE_MS = 5 * SECOND_MS;
/** Longer than a sheet ignores the second tap of a double tap. */
const BETWEEN_TAPS_MS = 500;
const FRAMES_A_WAIT = 5;
const EXPOSURE_MS = 250;

/**
 * The release bundle on the stand-in phone, used as TalkBack would use it. Time
 * passes only when a step says so. Any step fails once the app has had a problem.
 */
export class BundlePhone {
  readonly handset: Handset;
  readonly disk = new Map<string, string>();
  /** The text of each file that a chooser shows, by its address. */
  readonly files = new Map<string, string>();
  /** The phone's language list, as react-native-localize reports it. */
  readonly languages: string[];
  app: RunningApp;
  private readonly calls: { name: string; values: unknown[] }[] = [];

  /** Options that are not named here are stored, each under its key. */
  constructor(
    private readonly bundle: Bundle,
    { now = "2027-01-11T06:00:00Z", languages = ["en-US"], ...stored } = {},
  ) {
    const memory = freshMemory({
      wallOffset: Date.parse(now),
      uses24Hours: true,
    });
    this.handset = new Handset(memory, { read: () => 0, wakeAfter() {} });
    this.languages = languages;
    const settings = { ...FIRST_SETTINGS, onboardingDone: true };
    for (const [key, value] of Object.entries({ settings, ...stored })) {
      this.disk.set(key, JSON.stringify(value));
    }
  }

  /** Starts JavaScript with no screen, as an alarm does. */
  async start(): Promise<void> {
    this.app = new RunningApp(this);
    this.app.engine.run(this.bundle);
    await this.wait(FRAMES_A_WAIT * FRAME_MS);
  }

  async open(): Promise<void> {
    if (!this.app) await this.start();
    this.app.showScreen();
    await this.wait(BETWEEN_TAPS_MS);
  }

  kill(): void {
    this.app.engine.stop();
    this.app = undefined;
  }

  /** Ends a scenario. Lists at once all that its screens lost to flattening. */
  putDown(): void {
    const losses = [...this.app.flattened];
    this.kill();
    assert.ok(losses.length === 0, losses.join("\n"));
  }

  async wait(durationMs: number): Promise<void> {
    // A camera that gave no frames would look as if it had stalled.
    const exposures = this.app?.nitro.isCameraRunning
      ? Math.ceil(durationMs / EXPOSURE_MS)
      : 0;
    const frames = Math.max(FRAMES_A_WAIT, exposures);
    for (let frame = 0; frame < frames; frame += 1) {
      this.handset.clock.advance(durationMs / frames);
      await this.app?.drawFrame();
    }
    this.app?.inspect();
  }

  /** Until a local time today. The phone is in UTC. */
  waitUntil(time: string): Promise<void> {
    const now = this.handset.clock.now();
    const today = new Date(now).toISOString().slice(0, 10);
    return this.wait(Date.parse(`${today}T${time}Z`) - now);
  }

  /** Waits for a text or a label, and returns all of it. */
  async see(name: Name): Promise<string> {
    return nameOf(await this.find(name, isSpoken));
  }

  /** Taps each control in turn. */
  async tap(...names: Name[]): Promise<void> {
    for (const name of names) {
      await this.fire(await this.find(name, isControl), "topClick");
    }
  }

  async type(label: Name, text: string): Promise<void> {
    const field = await this.find(label, isField);
    const eventCount = field.props.mostRecentEventCount + 1;
    await this.fire(field, "topChange", { text, eventCount });
  }

  async pressBack(): Promise<void> {
    this.app.emit("hardwareBackPress");
    await this.wait(BETWEEN_TAPS_MS);
  }

  /** As after a visit to the phone's settings. */
  async comeBack(): Promise<void> {
    this.app.emit("appStateDidChange", { app_state: "active" });
    await this.wait(BETWEEN_TAPS_MS);
  }

  pointCameraAt(scene: Scene): void {
    this.app.nitro.scene = scene;
  }

  async fire(view: ViewNode, type: string, event?: object): Promise<void> {
    this.app.fabric.fire(view, type, event);
    await this.wait(BETWEEN_TAPS_MS);
  }

  async find(
    name: Name,
    isWanted: (view: ViewNode) => boolean,
  ): Promise<ViewNode> {
    const stepMs = FRAMES_A_WAIT * FRAME_MS;
    for (let waited = 0; waited < PATIENCE_MS; waited += stepMs) {
      const found = this.views().find(
        (view) => isWanted(view) && hasName(view, name),
      );
      if (found) return found;
      await this.wait(stepMs);
    }
    assert.fail(`Found no ${name} among: ${this.spoken().join(" | ")}`);
  }

  views(): ViewNode[] {
    return reachable(this.app.fabric.roots);
  }

  /** Every text and label on the screen. */
  spoken(): string[] {
    return this.views().filter(isSpoken).map(nameOf);
  }

  get sound() {
    return this.handset.alarms.sound();
  }

  /** When each alarm will next ring, to the minute. */
  armed(): string[] {
    return this.handset.alarms
      .requests()
      .filter(({ kind }) => kind === "main")
      .map(({ atMillis }) => new Date(atMillis).toISOString().slice(0, 16));
  }

  stored(key: string) {
    return JSON.parse(this.disk.get(key));
  }

  /** The arguments of each call to a native method that only records them. */
  callsTo(method: string): unknown[][] {
    return this.calls
      .filter(({ name }) => name === method)
      .map(({ values }) => values);
  }

  record(name: string, values: unknown[]): void {
    this.calls.push({ name, values: structuredClone(values) });
  }

  /** Native methods that return nothing. */
  recorders(names: string): object {
    return Object.fromEntries(
      names
        .split(" ")
        .map((name) => [name, (...values) => this.record(name, values)]),
    );
  }
}
