import equal from "fast-deep-equal";
import pLimit from "p-limit";

import type { AlarmRequest } from "#/core/device/AlarmScheduler";
import type { Device } from "#/core/device/Device";
import type { Slot } from "#/core/storage/slot";
import { toIso } from "#/core/time/units";
import type { Alarm } from "#/models/Alarm";
import type { Settings } from "#/models/Settings";

import { applyOutcome, isUsedUp, type Outcome, retire } from "./outcomes";
import { sendDifference } from "./sendDifference";
import { wantedRequests } from "./wantedRequests";

type Edit = (alarms: Alarm[]) => Alarm[];

/** Keeps the saved alarms and the phone's requests in step, one pass at a time. */
export interface AlarmKeeper {
  /** Writes, schedules, then shows. A failed write rejects and changes nothing. */
  change(edit: Edit): Promise<void>;
  /** Holds from the next pass on, even if it cannot be written. */
  record(outcome: Outcome): void;
  /** Acts on what was recorded. Rejects afterwards if storage is behind. */
  settle(): Promise<void>;
  /** Re-arms and recalculates all, then settles. */
  refresh(): Promise<void>;
}

interface Surroundings {
  device: Pick<Device, "scheduler" | "clock">;
  slot: Slot<Alarm[]>;
  settings(): Settings;
  /** Takes in what the phone has recorded, then lists the sounding alarms. */
  soundingIds(): string[];
  show(alarms: Alarm[], refusedIds: string[]): void;
}

export function createAlarmKeeper({
  device: { scheduler, clock },
  slot,
  settings,
  soundingIds,
  show,
}: Surroundings): AlarmKeeper {
  const inTurn = pLimit(1);
  const unwritten: Outcome[] = [];
  let armed = new Map<string, AlarmRequest>();
  // An edit plans only the alarms that it touched.
  let plans = new WeakMap<Alarm, AlarmRequest[]>();

  /** The stored alarms, and all that has happened to them since. */
  function current(): Alarm[] {
    const sounding = soundingIds();
    return unwritten.reduce(applyOutcome, slot.value).flatMap((alarm) => {
      if (!isUsedUp(alarm)) return alarm;
      plans.set(alarm, []);
      return sounding.includes(alarm.id) ? alarm : retire(alarm);
    });
  }

  function plan(alarms: Alarm[]): Alarm[] {
    const now = clock.now();
    const circumstances = { now, zone: clock, settings: settings(), armed };
    return alarms.map((alarm) => {
      if (plans.has(alarm)) return alarm;
      const requests = wantedRequests(alarm, circumstances);
      const planned = withRequests(alarm, requests);
      plans.set(planned, requests);
      return planned;
    });
  }

  async function write(edit: Edit): Promise<void> {
    await slot.read();
    if (slot.damaged) await strandLostAlarms();
    const planned = plan(edit(current()));
    const included = unwritten.length;
    await slot.write(planned);
    unwritten.splice(0, included);
  }

  async function schedule(): Promise<void> {
    const planned = plan(current());
    const wanted = planned.flatMap((alarm) => plans.get(alarm) ?? []);
    // A failed read never cancels what it may have hidden.
    const hidden = unlisted(planned).filter(
      ({ alarm }) => alarm.stranded || slot.damaged,
    );
    show(
      planned,
      await sendDifference(scheduler, [...wanted, ...hidden], armed),
    );
  }

  /** Comes before the repair, after which they would pass for deleted alarms. */
  async function strandLostAlarms(): Promise<void> {
    await rearm();
    for (const request of unlisted(slot.value)) {
      const { id, atMillis, kind } = request;
      const alarm = { ...request.alarm, stranded: true };
      await scheduler.scheduleExact(id, atMillis, kind, alarm);
      armed.set(id, { ...request, alarm });
    }
  }

  function unlisted(alarms: Alarm[]): AlarmRequest[] {
    const ids = new Set(alarms.map(({ id }) => id));
    return [...armed.values()].filter(({ alarm }) => !ids.has(alarm.id));
  }

  async function rearm(): Promise<void> {
    // An old plan would ask again for what the phone has since used up.
    plans = new WeakMap();
    const requests = await scheduler.rearm();
    armed = new Map(requests.map((request) => [request.id, request]));
  }

  function settle(): Promise<void> {
    return write((alarms) => alarms).finally(schedule);
  }

  return {
    change: (edit) => inTurn(() => write(edit).then(schedule)),
    record: (outcome) => void unwritten.push(outcome),
    settle: () => inTurn(settle),
    refresh: () =>
      inTurn(async () => {
        // With nothing known to be armed, each request is sent again.
        await rearm().catch(() => armed.clear());
        await settle();
      }),
  };
}

/** Keeps the same object when nothing moved, so that its row is not redrawn. */
function withRequests(alarm: Alarm, requests: AlarmRequest[]): Alarm {
  const [main] = requests;
  const refreshed = {
    ...alarm,
    nextTriggerAt: main ? toIso(main.atMillis) : null,
    nativeRequestIds: requests.map(({ id }) => id),
  };
  return equal(refreshed, alarm) ? alarm : refreshed;
}
