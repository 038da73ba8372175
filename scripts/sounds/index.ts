import { mkdirSync, writeFileSync } from "node:fs";

import { WaveFile } from "wavefile";

import { type Score, SCORES } from "./scores";

const FOLDER = "android/app/src/main/res/raw";
/** Each note fades in and out over this long, so that none clicks. */
const EDGE_SECONDS = 0.006;

function mix({ seconds, sampleRate, notes }: Score): number[] {
  return Array.from({ length: Math.round(seconds * sampleRate) }, (_, index) =>
    notes.reduce((sum, { start, length, voice }) => {
      const time = index / sampleRate - start;
      const edge = Math.min(
        1,
        time / EDGE_SECONDS,
        (length - time) / EDGE_SECONDS,
      );
      return edge > 0 ? sum + edge * voice(time) : sum;
    }, 0),
  );
}

function loudestRms(samples: number[], window: number): number {
  let energy = 0;
  let loudest = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - window] ?? 0) ** 2;
    loudest = Math.max(loudest, energy);
  });
  return Math.sqrt(loudest / window);
}

function levelled(name: string, score: Score): number[] {
  const samples = mix(score);
  const gain =
    10 ** (score.level / 20) / loudestRms(samples, 0.4 * score.sampleRate);
  if (samples.some((sample) => Math.abs(sample * gain) > 1)) {
    throw new Error(`${name} would clip at ${score.level} dB`);
  }
  return samples.map((sample) => Math.round(sample * gain * 0x7fff));
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, score] of Object.entries(SCORES)) {
  const wave = new WaveFile();
  wave.fromScratch(1, score.sampleRate, "16", levelled(name, score));
  writeFileSync(`${FOLDER}/${name}.wav`, wave.toBuffer());
}
