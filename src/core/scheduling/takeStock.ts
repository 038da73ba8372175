import type {
  MirrorEntry,
  RingStatus,
  SchedulerEvent,
} from "#/core/device/AlarmScheduler";
import type { Device } from "#/core/device/Device";
import type { Saved, SavedKey, Storage } from "#/core/storage/storage";
import type { Alarm } from "#/models/Alarm";

import { applyEvents } from "./journal";
import { fromMirror, isDisposable, nextFields } from "./mirror";
import { plan, type PlanContext } from "./plan";

/** How things stand at the start of a pass. Nothing of it is written yet. */
export interface Stock {
  /** What is saved, as the phone's events leave it. */
  current: Saved;
  /** The keys that may be written. A read that lands later is the next pass's. */
  readKeys: SavedKey[];
  /** False if the phone could not say what it holds, which then counts as nothing. */
  hasMirror: boolean;
  contextOf(saved: Saved): PlanContext;
}

export function takeStock(
  { scheduler, clock, log }: Pick<Device, "scheduler" | "clock" | "log">,
  storage: Storage,
  status: RingStatus | null,
): Stock {
  let entries: MirrorEntry[] | null = null;
  try {
    entries = scheduler.mirror();
  } catch (error) {
    // It may hold the only copy of a damaged alarm.
    if (storage.slots.alarms.damage) throw error;
    log.error("scheduler.mirror failed", error);
  }

  const readKeys = storage.readKeys();
  const phone = {
    mirror: new Map(entries?.map((entry) => [entry.id, entry])),
    ringingIds: new Set(status?.ring?.queue.map(({ alarmId }) => alarmId)),
    hasSources: readKeys.includes("settings") && readKeys.includes("sounds"),
    now: clock.now(),
    zone: clock,
  };
  const contextOf = (saved: Saved): PlanContext => ({
    ...saved,
    ...phone,
    pause: saved.settings.pause,
  });

  const stored = storage.saved();
  const events = status?.events ?? [];
  const journal = applyEvents(stored.journal, events, stored.alarms);
  const revived = events.reduce(withRingGivenBack, stored.alarms);
  const recovered = onlyOnThePhone(entries ?? [], stored, storage);
  const known = recovered.length ? [...revived, ...recovered] : revived;
  const alarms = plan(known, contextOf({ ...stored, journal }));
  const current = { ...stored, journal, alarms };
  return { current, readKeys, hasMirror: entries !== null, contextOf };
}

/** An alarm waits again for a ring that is undone, even if the phone's copy is stale. */
function withRingGivenBack(alarms: Alarm[], event: SchedulerEvent): Alarm[] {
  if (event.type !== "undone") return alarms;
  const { occurrence } = event;
  return alarms.map((alarm) =>
    alarm.id === occurrence.alarmId && alarm.spent
      ? { ...alarm, ...nextFields(occurrence), enabled: true, spent: undefined }
      : alarm,
  );
}

/** Those that storage has lost, or that removed themselves under a wrong clock. */
function onlyOnThePhone(
  entries: MirrorEntry[],
  { alarms, settings }: Saved,
  { slots }: Storage,
): Alarm[] {
  const ids = new Set([
    ...alarms.map(({ id }) => id),
    ...slots.cancelling.value,
  ]);
  return entries
    .filter(({ id }) => !ids.has(id))
    .filter(
      (entry) => !slots.alarms.isWhole || (entry.next && isDisposable(entry)),
    )
    .map(({ id, definition, next }) => ({
      ...fromMirror(id, definition, next, settings).alarm,
      spent: next ? undefined : true,
    }));
}
