import type { Ring } from "#/core/device/AlarmScheduler";

import { leadMs } from "./mirror";
import { GENTLE_MS } from "./ringing";
import { type AlarmState, askedCheck, sunriseOf, type Volume } from "./state";

const SUNRISE_PEAK_GAIN = 0.5;
const FIRST_LIGHT = 0.01;
const CHECK_GAIN = 0.3;
const IN_CALL_GAIN = 0.14;
const QUEST_GAIN = 0.2;
const GENTLEST_GAIN = 0.02;

export interface Sound {
  kind: "main" | "pre" | "check";
  file: string;
  volume: Volume;
  gain: number;
  vibrate: boolean;
}

export function soundOf(state: AlarmState): Sound | null {
  const { ring, call, seen } = state;
  if (ring) {
    const { sound: file, volume, vibrate } = ring;
    const gain = Math.min(1, ...softenings(state).values());
    return { kind: "main", file, volume, gain, vibrate };
  }
  const callGain = call === "none" ? 1 : IN_CALL_GAIN;
  const check = askedCheck(state);
  if (check) {
    const volume = { level: check.alarm.volume, locked: false, order: -2 };
    const gain = Math.min(CHECK_GAIN, callGain);
    return { kind: "check", file: "chimes", volume, gain, vibrate: true };
  }
  const sunrise = sunriseOf(state);
  if (!sunrise) return null;
  const { alarm, next } = sunrise;
  const risen = 1 - (next.atMillis - seen.now) / leadMs(alarm);
  const light = Math.min(1, Math.max(0, risen)) ** 2;
  const daylight = FIRST_LIGHT + (1 - FIRST_LIGHT) * light;
  const volume = { level: alarm.volume, locked: false, order: -1 };
  const gain = SUNRISE_PEAK_GAIN * daylight * callGain;
  return { kind: "pre", file: "sunrise", volume, gain, vibrate: false };
}

export function softenings({
  ring,
  call,
  uptime,
}: AlarmState): Map<Ring["softened"], number> {
  const gains = new Map<Ring["softened"], number>();
  if (!ring) return gains;
  const isInternetQuiet =
    call === "internet" && uptime < (ring.callQuietUntil ?? Infinity);
  if (call === "phone" || isInternetQuiet) gains.set("call", IN_CALL_GAIN);
  const isQuietQuest =
    ring.idleAt !== null &&
    uptime < (ring.quietUntil ?? 0) &&
    ring.queue.every(({ alarm }) => alarm.quietQuests);
  if (isQuietQuest) gains.set("quest", QUEST_GAIN);
  if (uptime < ring.gentleUntil) {
    const risen = 1 - (ring.gentleUntil - uptime) / GENTLE_MS;
    gains.set("gentleStart", GENTLEST_GAIN + (1 - GENTLEST_GAIN) * risen);
  }
  return gains;
}
