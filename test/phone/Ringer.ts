import type {
  DueAlarm,
  Happening,
  RequestKind,
} from "#/core/device/AlarmScheduler";
import type { Clock } from "#/core/device/Clock";
import { MINUTE_MS } from "#/core/time/units";
import type { SoundId } from "#/models/Sound";

import type { PhoneMemory } from "./memory";

const VOLUME_KEY_STEP = 15;

export interface Sound {
  kind: RequestKind;
  file: SoundId | "sunrise";
  volume: number;
}

/** Stands in for the Kotlin foreground service. */
export class Ringer {
  constructor(
    private memory: PhoneMemory,
    private clock: Clock,
    private record: (happening: Happening) => void,
  ) {}

  sound(): Sound | null {
    const { ring, sunrise, alarmVolume } = this.memory;
    if (ring) {
      const file = ring.queue[0].alarm.soundId;
      return { kind: "main", file, volume: alarmVolume };
    }
    if (!sunrise) return null;
    const { alarm, atMillis } = sunrise;
    const leadMs = alarm.preAlarmMinutes * MINUTE_MS;
    const risen = 1 - (atMillis - this.clock.now()) / leadMs;
    const volume = Math.ceil((alarm.volume / 2) * Math.max(risen, 0.01));
    return { kind: "pre", file: "sunrise", volume };
  }

  fire(due: DueAlarm): void {
    const { ring } = this.memory;
    if (ring?.queue[0].alarm.id === due.alarm.id) {
      // It joins its own unanswered ring, and is owed its full time.
      const timeoutAt = this.clock.monotonic() + due.alarm.timeoutMs;
      ring.timeoutAt = Math.max(ring.timeoutAt, timeoutAt);
    }
    this.enqueue(due);
    this.record({ type: "fired", firedAtMillis: this.clock.now(), ...due });
  }

  miss(due: DueAlarm): void {
    this.memory.missed.push(due);
    this.record({ type: "missed", ...due });
  }

  enqueue(due: DueAlarm): void {
    const { ring } = this.memory;
    this.memory.sunrise = null;
    if (!ring) this.play([due]);
    else if (!this.isSounding(due.alarm.id)) ring.queue.push(due);
  }

  stop(alarmId: string, type: "stopped" | "timedOut"): void {
    const { ring } = this.memory;
    if (!ring || !this.isSounding(alarmId)) return;
    const [heard, ...waiting] = ring.queue;
    const others = waiting.filter(({ alarm }) => alarm.id !== alarmId);
    if (heard.alarm.id === alarmId) this.play(others);
    else ring.queue = [heard, ...others];
    this.record({ type, alarmId });
  }

  setVolume(level: number, locked: boolean): void {
    if (!this.memory.ring) return;
    this.memory.ring.locked = locked;
    this.memory.alarmVolume = level;
  }

  pressVolumeDown(): void {
    const { ring, alarmVolume } = this.memory;
    if (!ring?.locked) {
      this.memory.alarmVolume = Math.max(0, alarmVolume - VOLUME_KEY_STEP);
      return;
    }
    ring.attempts += 1;
    const alarmId = ring.queue[0].alarm.id;
    this.record({ type: "volumeLowered", alarmId, attempts: ring.attempts });
  }

  setTimers(timeoutMs: number, deadlineMs: number | null): void {
    const { ring } = this.memory;
    if (!ring) return;
    const now = this.clock.monotonic();
    ring.timeoutAt = now + timeoutMs;
    ring.deadlineAt = deadlineMs === null ? null : now + deadlineMs;
  }

  msToNextTimer(): number {
    const { ring } = this.memory;
    if (!ring) return Infinity;
    return (ring.deadlineAt ?? ring.timeoutAt) - this.clock.monotonic();
  }

  runTimers(): void {
    const { ring } = this.memory;
    if (!ring || this.msToNextTimer() > 0) return;
    const [heard] = ring.queue;
    if (ring.deadlineAt === null) {
      this.memory.missed.push(heard);
      this.stop(heard.alarm.id, "timedOut");
    } else {
      ring.deadlineAt = null;
      this.record({ type: "deadlinePassed", alarmId: heard.alarm.id });
    }
  }

  startSunrise(main: DueAlarm): void {
    if (this.memory.ring || this.memory.sunrise) return;
    this.followSunrise(main);
  }

  /** Moves the sunrise to this main alarm, or ends it if there is none. */
  followSunrise(main: DueAlarm | null): void {
    const before = this.memory.sunrise;
    this.memory.sunrise = main;
    if (main && main.atMillis !== before?.atMillis) {
      this.record({ type: "sunriseStarted", ...main });
    } else if (before && !main) {
      this.record({ type: "sunriseEnded", alarmId: before.alarm.id });
    }
  }

  private isSounding(alarmId: string): boolean {
    const queue = this.memory.ring?.queue ?? [];
    return queue.some(({ alarm }) => alarm.id === alarmId);
  }

  private play([heard, ...waiting]: DueAlarm[]): void {
    const { ring, alarmVolume } = this.memory;
    const volumeBefore = ring?.volumeBefore ?? alarmVolume;
    this.memory.alarmVolume = heard?.alarm.volume ?? volumeBefore;
    this.memory.ring = heard
      ? {
          queue: [heard, ...waiting],
          locked: heard.alarm.volumeLock,
          attempts: 0,
          timeoutAt: this.clock.monotonic() + heard.alarm.timeoutMs,
          deadlineAt: null,
          volumeBefore,
        }
      : null;
  }
}
