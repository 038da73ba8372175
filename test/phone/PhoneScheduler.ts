import type {
  AlarmRequest,
  AlarmScheduler,
  MirroredAlarm,
  RequestKind,
  RingStatus,
  SchedulerEvent,
} from "#/core/device/AlarmScheduler";
import type { Cancel } from "#/core/device/Cancel";
import type { Clock } from "#/core/device/Clock";
import { toMirror } from "#/core/scheduling/mirror";
import { toIso } from "#/core/time/units";
import { localTime, occurrenceOn } from "#/core/time/wallClock";
import { newAlarm } from "#/models/Alarm";
import { FIRST_SETTINGS } from "#/models/Settings";

import { AlarmMirror } from "./AlarmMirror";
import type { PhoneMemory } from "./memory";
import { Ringer } from "./Ringer";
import { Signal } from "./Signal";

/** Stands in for the native alarm module. */
export class PhoneScheduler implements AlarmScheduler {
  readonly ringer: Ringer;
  readonly mirror: AlarmMirror;
  /** After any change, with the events that it added. */
  readonly changed = new Signal<SchedulerEvent[]>();
  private unacknowledged = new Signal<SchedulerEvent[]>();
  readonly onEvents = this.unacknowledged.listen;
  private cancelWakeUp: Cancel = () => {};

  constructor(
    private memory: PhoneMemory,
    private clock: Clock,
  ) {
    this.ringer = new Ringer(memory, clock, (happening) => {
      memory.lastSequence += 1;
      memory.events.push({ ...happening, sequence: memory.lastSequence });
    });
    this.mirror = new AlarmMirror(memory, clock, this.ringer);
  }

  /** Makes a change, deals with all that is then due, and tells the app. */
  update(change: () => void = () => {}): void {
    const seen = this.memory.lastSequence;
    change();
    this.ringer.runTimers();
    this.mirror.catchUp();

    const nextRequestAt = this.mirror.requests()[0]?.atMillis ?? Infinity;
    this.cancelWakeUp();
    this.cancelWakeUp = this.clock.after(
      Math.min(nextRequestAt - this.clock.now(), this.ringer.msToNextTimer()),
      () => this.update(),
    );

    const added = this.memory.events.filter(({ sequence }) => sequence > seen);
    if (added.length > 0) this.unacknowledged.emit([...this.memory.events]);
    this.changed.emit(added);
  }

  async scheduleExact(
    id: string,
    atMillis: number,
    kind: RequestKind,
    alarm: MirroredAlarm,
  ): Promise<void> {
    this.update(() => {
      this.mirror.catchUp();
      this.mirror.put({ id, atMillis, kind, alarm });
    });
  }

  async cancel(id: string): Promise<void> {
    this.update(() => {
      this.mirror.catchUp();
      this.mirror.cancel(id);
    });
  }

  canScheduleExact(): boolean {
    return this.memory.grants.exactAlarms;
  }

  async rearm(): Promise<AlarmRequest[]> {
    this.update(() => this.mirror.followWallClock());
    return this.mirror.requests();
  }

  startRinging(alarmId: string): void {
    const atMillis = this.clock.now();
    const { day, hour, minute } = localTime(atMillis, this.clock);
    const standard = newAlarm(
      { id: alarmId, hour, minute, createdAt: toIso(atMillis) },
      FIRST_SETTINGS,
    );
    const alarm = toMirror(
      standard,
      occurrenceOn(day, standard),
      FIRST_SETTINGS,
    );
    this.update(() => this.ringer.enqueue({ alarm, atMillis }));
  }

  stopRinging(alarmId: string): void {
    this.update(() => this.ringer.stop(alarmId, "stopped"));
  }

  stopSunrise(): void {
    this.update(() => this.ringer.followSunrise(null));
  }

  setVolumeLock(level: number, on: boolean): void {
    this.update(() => this.ringer.setVolume(level, on));
  }

  setTimers(timeoutMs: number, deadlineMs: number | null): void {
    this.update(() => this.ringer.setTimers(timeoutMs, deadlineMs));
  }

  ringStatus(): RingStatus {
    const { ring, sunrise, events } = this.memory;
    return { sounding: [...(ring?.queue ?? [])], sunrise, events: [...events] };
  }

  acknowledge(throughSequence: number): void {
    this.memory.events = this.memory.events.filter(
      ({ sequence }) => sequence > throughSequence,
    );
    this.changed.emit([]);
  }
}
