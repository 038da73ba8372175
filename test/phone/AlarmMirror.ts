import type {
  AlarmRequest,
  DueAlarm,
  RequestKind,
} from "#/core/device/AlarmScheduler";
import type { Clock } from "#/core/device/Clock";
import { withRung } from "#/core/scheduling/outcomes";
import { requestId } from "#/core/scheduling/wantedRequests";
import { nextTrigger } from "#/core/time/nextTrigger";
import { HOUR_MS, MINUTE_MS } from "#/core/time/units";
import { instantOf } from "#/core/time/wallClock";
import { isOneOff } from "#/models/Alarm";

import type { PhoneMemory } from "./memory";
import type { Ringer } from "./Ringer";

const TOO_LATE_MS = HOUR_MS;

/** Stands in for AlarmManager and for the Kotlin mirror that re-arms it. */
export class AlarmMirror {
  constructor(
    private memory: PhoneMemory,
    private clock: Clock,
    private ringer: Ringer,
  ) {}

  requests(): AlarmRequest[] {
    return Object.values(this.memory.requests).sort(
      (a, b) => a.atMillis - b.atMillis,
    );
  }

  put({ kind, alarm, atMillis }: AlarmRequest): void {
    const known = this.find(alarm.id, "main")?.alarm.rungOccurrences ?? [];
    const rungOccurrences = withRung(alarm.rungOccurrences, known);
    this.arm(kind, { alarm: { ...alarm, rungOccurrences }, atMillis });
  }

  cancel(id: string): void {
    const request = this.memory.requests[id];
    if (request?.kind === "main") this.drop(request.alarm.id);
    else delete this.memory.requests[id];
  }

  /** Rings or reports whatever is due, in order. */
  catchUp(): void {
    const now = this.clock.now();
    const due = (kind: RequestKind): AlarmRequest | undefined =>
      this.requests().find(
        (each) => each.kind === kind && each.atMillis <= now,
      );

    for (let main = due("main"); main; main = due("main")) this.fire(main, now);
    for (let pre = due("pre"); pre; pre = due("pre")) {
      delete this.memory.requests[pre.id];
      const main = this.inLeadTime(pre.alarm.id);
      if (main) this.ringer.startSunrise(main);
    }
    const { sunrise } = this.memory;
    if (sunrise) this.ringer.followSunrise(this.inLeadTime(sunrise.alarm.id));
  }

  /** After a zone or clock change. What was jumped over stays due. */
  followWallClock(): void {
    const now = this.clock.now();
    for (const { kind, alarm } of this.requests()) {
      if (kind !== "main" || alarm.pinned) continue;
      const atMillis = instantOf(alarm.occurrence, this.clock);
      if (atMillis <= now) this.arm("main", { alarm, atMillis });
      else this.armNext(alarm, now);
    }
  }

  private fire({ alarm, atMillis }: DueAlarm, now: number): void {
    let { rungOccurrences } = alarm;
    this.drop(alarm.id);
    if (!rungOccurrences.includes(alarm.occurrence)) {
      if (now - atMillis >= TOO_LATE_MS) this.ringer.miss({ alarm, atMillis });
      else {
        this.ringer.fire({ alarm, atMillis });
        rungOccurrences = withRung(rungOccurrences, [alarm.occurrence]);
      }
    }
    if (isOneOff(alarm)) return;
    const after = Math.max(atMillis, now - TOO_LATE_MS);
    this.armNext({ ...alarm, rungOccurrences }, after);
  }

  private armNext(previous: DueAlarm["alarm"], after: number): void {
    const { occurrence, atMillis } = nextTrigger(previous, after, this.clock);
    const alarm = { ...previous, occurrence };
    const sunriseAt = atMillis - alarm.preAlarmMinutes * MINUTE_MS;
    const sunriseOwed =
      sunriseAt > this.clock.now() ||
      occurrence !== previous.occurrence ||
      this.find(alarm.id, "pre") !== undefined;
    this.drop(alarm.id);
    this.arm("main", { alarm, atMillis });
    if (alarm.preAlarmMinutes > 0 && sunriseOwed) {
      this.arm("pre", { alarm, atMillis: sunriseAt });
    }
  }

  private inLeadTime(alarmId: string): DueAlarm | null {
    const main = this.find(alarmId, "main");
    if (!main) return null;
    const { alarm, atMillis } = main;
    const leadMs = alarm.preAlarmMinutes * MINUTE_MS;
    return atMillis - this.clock.now() <= leadMs ? { alarm, atMillis } : null;
  }

  private find(alarmId: string, kind: RequestKind): AlarmRequest | undefined {
    return this.memory.requests[requestId(alarmId, kind)];
  }

  private arm(kind: RequestKind, due: DueAlarm): void {
    const id = requestId(due.alarm.id, kind);
    this.memory.requests[id] = { id, kind, ...due };
  }

  private drop(alarmId: string): void {
    delete this.memory.requests[requestId(alarmId, "main")];
    delete this.memory.requests[requestId(alarmId, "pre")];
  }
}
