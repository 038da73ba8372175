import equal from "fast-deep-equal";
import pLimit from "p-limit";

import type { Alarm } from "../../models/Alarm";
import type { Settings } from "../../models/Settings";
import type { AlarmRequest } from "../device/AlarmScheduler";
import type { Device } from "../device/Device";
import { type Slot, tryWrite } from "../storage/slot";
import { toIso } from "../time/units";
import { applyOutcome, type Outcome } from "./outcomes";
import { sendDifference } from "./sendDifference";
import { wantedRequests } from "./wantedRequests";

/** Keeps the saved alarms and the phone's requests in step, one pass at a time. */
export interface AlarmKeeper {
  /** Writes, schedules, then shows. A failed write rejects and changes nothing. */
  change(edit: (alarms: Alarm[]) => Alarm[]): Promise<void>;
  /** Holds from the next pass on, even if it cannot be written. */
  record(outcome: Outcome): void;
  /** Re-arms and recalculates all. Resolves to whether storage is up to date. */
  refresh(): Promise<boolean>;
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
  const outcomes: Outcome[] = [];
  let alarms = slot.value;
  let armed = new Map<string, AlarmRequest>();
  let stranded: AlarmRequest[] = [];
  let mayHaveLostAlarms = slot.damaged;
  // An edit plans only the alarms that it touched.
  let plans = new WeakMap<Alarm, AlarmRequest[]>();

  function plan(edit: (current: Alarm[]) => Alarm[]): Alarm[] {
    const circumstances = {
      soundingIds: soundingIds(),
      now: clock.now(),
      zone: clock,
      settings: settings(),
      armed,
    };
    alarms = outcomes.splice(0).reduce(applyOutcome, alarms);
    return edit(alarms).map((alarm) => {
      if (plans.has(alarm)) return alarm;
      const requests = wantedRequests(alarm, circumstances);
      const planned = withRequests(alarm, requests);
      plans.set(planned, requests);
      return planned;
    });
  }

  async function schedule(planned: Alarm[]): Promise<void> {
    alarms = planned;
    stranded = unlisted(stranded);
    const wanted = planned.flatMap((alarm) => plans.get(alarm) ?? []);
    const refusedIds = await sendDifference(
      scheduler,
      [...wanted, ...stranded],
      armed,
    );
    show(planned, refusedIds);
  }

  function unlisted(requests: AlarmRequest[]): AlarmRequest[] {
    const ids = new Set(alarms.map(({ id }) => id));
    return requests.filter(({ alarm }) => !ids.has(alarm.id));
  }

  /** A failed read never cancels: what it hid is marked to stay armed. */
  function adopt(requests: AlarmRequest[]): void {
    armed = new Map(requests.map((request) => [request.id, request]));
    stranded = unlisted(requests)
      .filter(({ alarm }) => alarm.stranded || mayHaveLostAlarms)
      .map((lost) => ({ ...lost, alarm: { ...lost.alarm, stranded: true } }));
    mayHaveLostAlarms = false;
  }

  return {
    change: (edit) =>
      inTurn(async () => {
        const planned = plan(edit);
        await slot.write(planned);
        await schedule(planned);
      }),
    record: (outcome) => void outcomes.push(outcome),
    refresh: () =>
      inTurn(async () => {
        // With nothing known to be armed, each request is sent again.
        await scheduler.rearm().then(adopt, () => armed.clear());
        plans = new WeakMap();
        const planned = plan((current) => current);
        const written = await tryWrite(slot, planned);
        await schedule(planned);
        return written;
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
