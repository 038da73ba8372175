import assert from "node:assert/strict";

import { anAlarm } from "../fakes/records";
import type { BundlePhone } from "./BundlePhone";
import { scenario } from "./tour/scenario";

const loaded = ({ app }: BundlePhone): string[] =>
  app.engine.loaded
    .flatMap((path) => path.match(/(?<=locales\/)(?!en)\w+|plural-rules/) ?? [])
    .sort();

scenario(
  "Polish plurals are right, though Hermes has no rules for them",
  {
    languages: ["it-IT", "pl-PL", "de-DE"],
    alarms: [anAlarm({ repeatDays: [2] })],
  },
  async (phone) => {
    await phone.tap(/^Wtorek, 12 stycznia/, /^Przerwa od tego dnia/);
    for (const [taps, length] of [
      [[/12 stycznia/], /\b1 dzień wolny/],
      [[/13 stycznia/], /\b2 dni wolne/],
      [[/16 stycznia/], /\b5 dni wolnych/],
      [["Następny miesiąc", /, 2 lutego/], /\b22 dni wolne/],
    ] as const) {
      await phone.tap(...taps);
      await phone.see(length);
    }
    assert.deepEqual(loaded(phone), ["pl", "plural-rules"]);
  },
);

scenario(
  "a language that Roust lacks gets English, and loads nothing",
  { languages: ["ar-EG"] },
  async (phone) => {
    await phone.see("No alarms yet");
    assert.deepEqual(loaded(phone), []);
    phone.languages.unshift("ja-JP");
    phone.handset.clock.changed.emit();
    await phone.see("アラームなし");
  },
);

scenario(
  "a start by alarm draws no English first",
  { languages: ["de-CH"], alarms: [anAlarm()] },
  async (phone) => {
    phone.kill();
    await phone.waitUntil("07:00");
    const opening = [phone.start(), phone.open()];
    const drawn: string[] = [];
    phone.app.fabric.onCommit = () => drawn.push(...phone.spoken());
    await Promise.all(opening);
    assert.ok(drawn.includes("Aufgabe starten"));
    assert.ok(!drawn.includes("Start quest"));
  },
);
