import assert from "node:assert/strict";

import { aCode, find, scan } from "../fakes/codes";
import { anAlarm, hold } from "../fakes/records";
import { math, shake } from "../fakes/steps";
import { BundlePhone } from "./BundlePhone";
import type { Bundle } from "./runtime/Engine";
import { RunningApp } from "./runtime/RunningApp";

const MOST_FRAMES = 10;

/** The local time of each start, and words that are there once its screen is whole. */
export const FIRST_SCREENS = {
  ringing: { at: "06:30", words: ["Early shift", "Start quest"] },
  list: {
    at: "06:05",
    words: ["Next alarm", "Long run", "Dentist", "Settings"],
  },
};

export interface Start {
  /** Processor time, so that a busy machine changes it little. */
  ms: number;
  /** The same, with all that the screen does once it is drawn and laid out. */
  atRestMs: number;
  modules: string[];
}

/** Three alarms, which use every quest between them. */
export function usualData(): object {
  const kitchen = aCode("Kitchen");
  const alarms = [
    {
      label: "Early shift",
      hour: 6,
      minute: 30,
      repeatDays: [1, 2, 3, 4, 5],
      preAlarmMinutes: 20,
      volumeLock: true,
      quests: [hold(5), math("medium", 3), scan(kitchen)],
    },
    {
      label: "Long run",
      hour: 9,
      repeatDays: [6],
      quests: [shake(30), find("cup")],
    },
    { label: "Dentist", hour: 14, enabled: false },
  ];
  return { alarms: alarms.map(anAlarm), qrCodes: [kitchen] };
}

/** A new process that has run nothing yet, on a phone whose alarms are armed. */
export async function appAt(time: string, bundle: Bundle): Promise<RunningApp> {
  const phone = new BundlePhone(bundle, usualData());
  await phone.open();
  phone.kill();
  await phone.waitUntil(time);
  // Worklets run on a thread of their own, so their time is left out.
  return new RunningApp(phone, { runsWorklets: false });
}

/** From the bundle's first line to the commit that shows the words. No timer runs. */
export async function timeStart(
  app: RunningApp,
  bundle: Bundle,
  words: string[],
): Promise<Start> {
  const { engine, fabric } = app;
  const commits = [];
  const from = process.cpuUsage();
  const spentMs = (): number => {
    const { user, system } = process.cpuUsage(from);
    return (user + system) / 1000;
  };
  fabric.onCommit = () =>
    commits.push({
      ms: spentMs(),
      loaded: engine.loaded.length,
      roots: fabric.roots,
    });

  engine.run(bundle);
  app.showScreen();
  for (let frame = 0; frame < MOST_FRAMES; frame += 1) await app.drawFrame();
  const atRestMs = spentMs();
  engine.stop();
  app.inspect();

  const whole = commits.find(({ roots }) => {
    const text = fabric
      .nodes(roots)
      .map(({ props }) => props.text)
      .join();
    return words.every((word) => text.includes(word));
  });
  assert.ok(whole, `No screen showed ${words.join(", ")}`);
  return {
    ms: whole.ms,
    atRestMs,
    modules: engine.loaded.slice(0, whole.loaded),
  };
}
