import { readFileSync } from "node:fs";

import { WaveFile } from "wavefile";

import { SOUND_IDS } from "#/models/Sound";

const NAMES = [...SOUND_IDS, "sunrise"];
const bytesOf = (name) =>
  readFileSync(`android/app/src/main/res/raw/${name}.wav`);

test("the sounds are under 1 MB together", () => {
  expect(Buffer.concat(NAMES.map(bytesOf)).length).toBeLessThan(1_000_000);
});

test.each(NAMES)(
  "%s is loud, never clips, and loops through silence",
  (name) => {
    const samples = new WaveFile(bytesOf(name)).getSamples().map(Math.abs);
    const peak = samples.reduce((most, sample) => Math.max(most, sample));
    expect(peak).toBeGreaterThan(10_000);
    expect(peak).toBeLessThan(0x7fff);
    expect(Math.max(samples[0], ...samples.slice(-200))).toBe(0);
  },
);

test("the klaxon is a 520 Hz square wave", () => {
  const wave = new WaveFile(bytesOf("klaxon"));
  const { sampleRate } = wave.fmt;
  const halfSecond = wave.getSamples().slice(200, 200 + sampleRate / 2);
  const rises = halfSecond.filter(
    (sample, index) => sample > 0 && halfSecond[index - 1] <= 0,
  );
  const onPlateau = halfSecond.filter((sample) => Math.abs(sample) > 9000);
  expect(rises).toHaveLength(260);
  expect(onPlateau.length / halfSecond.length).toBeGreaterThan(0.9);
});
