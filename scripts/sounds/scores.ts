import type { SoundId } from "#/models/Sound";

import { square, struck, sweep, swell, type Voice } from "./voices";

interface Note {
  start: number;
  length: number;
  voice: Voice;
}

export interface Score {
  seconds: number;
  sampleRate: number;
  /** The RMS level of the loudest 400 ms, in dB below full scale. */
  level: number;
  notes: Note[];
}

const ALARM = { sampleRate: 22050, level: -10 };

const bell = (hertz: number): Voice =>
  struck(hertz, [
    [1, 1, 2.6],
    [2, 0.2, 4],
    [2.76, 0.1, 7],
  ]);

const bar = (hertz: number): Voice =>
  struck(hertz, [
    [1, 1, 6],
    [4, 0.25, 24],
  ]);

// Every score ends in silence, because Android's player can gap as it loops.
export const SCORES: Record<SoundId | "sunrise", Score> = {
  chimes: {
    ...ALARM,
    seconds: 4,
    notes: [659, 784, 988, 880, 1175].map((hertz, index) => ({
      start: index * 0.5,
      length: 1.9,
      voice: bell(hertz),
    })),
  },
  marimba: {
    ...ALARM,
    seconds: 2.8,
    notes: [
      523, 659, 784, 1047, 784, 659, 587, 698, 880, 1175, 988, 784, 1047,
    ].map((hertz, index) => ({
      start: index * 0.18,
      length: 0.5,
      voice: bar(hertz),
    })),
  },
  pulse: {
    ...ALARM,
    seconds: 2,
    notes: [0, 0.15, 0.3, 0.45, 1, 1.15, 1.3, 1.45].map((start) => ({
      start,
      length: 0.1,
      voice: square(start < 1 ? 988 : 1319, 3),
    })),
  },
  // A 520 Hz square wave in threes, as smoke alarms for heavy sleepers sound.
  klaxon: {
    ...ALARM,
    seconds: 2.8,
    notes: [0, 0.75, 1.5].map((start) => ({
      start,
      length: 0.55,
      voice: square(520, 19),
    })),
  },
  siren: {
    ...ALARM,
    seconds: 2.45,
    notes: [
      ...[0, 0.4, 0.8].flatMap((start) =>
        [1, 1.06].map((detune) => ({
          start,
          length: 0.39,
          voice: sweep(700 * detune, 2900 * detune, 0.39),
        })),
      ),
      ...Array.from({ length: 15 }, (_, index) => ({
        start: 1.2 + index * 0.08,
        length: 0.078,
        voice: square(index % 2 ? 2200 : 3100, 3),
      })),
    ],
  },
  sunrise: {
    sampleRate: 11025,
    level: -14,
    seconds: 12,
    notes: [262, 392, 523, 659, 440, 587, 784].map((hertz, index) => ({
      start: index * 1.05,
      length: 5.6,
      voice: swell(hertz, 5.6),
    })),
  },
};
