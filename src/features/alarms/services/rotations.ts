import equal from "fast-deep-equal";

import { addDays, fieldsOf, type LocalDate } from "#/core/time/wallClock";
import type { Rotation } from "#/models/Alarm";

const MONDAY = 1;

export interface RotationPreset extends Omit<Rotation, "start"> {
  /** The weekday that Day 1 falls on, in a pattern of working weeks. */
  startsOn?: number;
}

export const FOUR_ON_FOUR_OFF: RotationPreset = { length: 8, on: [0, 1, 2, 3] };

export const ROTATION_PRESETS: RotationPreset[] = [
  FOUR_ON_FOUR_OFF,
  { length: 14, on: [0, 1, 4, 5, 6, 9, 10] },
  { length: 14, on: [0, 1, 2, 3, 4], startsOn: MONDAY },
];

/** Starts on the first day that suits the preset, from this one on. */
export function rotationFrom(
  { length, on, startsOn }: RotationPreset,
  date: LocalDate,
): Rotation {
  const { weekday } = fieldsOf(date);
  const wait = ((startsOn ?? weekday) - weekday + 7) % 7;
  return { start: addDays(date, wait), length, on };
}

export function follows(rotation: Rotation, preset: RotationPreset): boolean {
  return rotation.length === preset.length && equal(rotation.on, preset.on);
}

export function resized(rotation: Rotation, length: number): Rotation {
  return { ...rotation, length, on: rotation.on.filter((day) => day < length) };
}
