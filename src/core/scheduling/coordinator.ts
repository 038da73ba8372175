import pLimit from "p-limit";

import type { RingStatus } from "#/core/device/AlarmScheduler";
import type { Device } from "#/core/device/Device";
import { PATIENCE_MS } from "#/core/storage/slot";
import type { Saved, SavedKey, Storage } from "#/core/storage/storage";
import { withDeadline } from "#/core/time/deadline";
import { createRetry } from "#/core/time/retry";
import type { StoredRingSession } from "#/models/RingSession";

import { arm, strayIds } from "./arm";
import { guard } from "./guard";
import { applyEvents } from "./journal";
import { plan, type PlanContext, withRecovered } from "./plan";

/** Makes new values for the keys that it names, from all that is saved. */
export type Edit<Key extends SavedKey> = (saved: Saved) => Pick<Saved, Key>;

/** Keeps storage, the phone and the screen in step, one pass at a time. */
export interface Coordinator {
  /** Rejects, with nothing armed, if the edit throws, is guarded or is not written. */
  change<Key extends SavedKey>(keys: Key[], edit: Edit<Key>): Promise<void>;
  /** A pass with no edit: for the phone's events, or a new ring session. */
  sync(): void;
  /** The same, once the phone has armed everything again. */
  refresh(): void;
  /** The first refresh, which every other pass waits for. */
  start(): void;
}

interface Dependencies {
  device: Pick<Device, "scheduler" | "clock" | "log">;
  storage: Storage;
  /** Brings the ring session up to this status, and returns it. */
  followRing(status: RingStatus): StoredRingSession | null;
  show(saved: Saved, refusedIds: string[]): void;
}

export function createCoordinator({
  device,
  storage,
  followRing,
  show,
}: Dependencies): Coordinator {
  const { scheduler, clock, log } = device;
  const { slots } = storage;
  const queue = pLimit(1);
  const retry = createRetry(clock, refresh);
  let refusedIds: string[] = [];
  let isSyncQueued = false;

  /** One pass. Every change to what is saved or armed goes through here. */
  async function pass(edit?: (saved: Saved) => Partial<Saved>): Promise<void> {
    // 1. Take what the phone holds and what it has seen, and apply its events.
    const { status, session, context, current } = take();
    // A key whose read lands during this pass is left for the next.
    const readKeys = storage.readKeys();

    // 2. Apply the user's edit, unless it backs out of a guarded ring, and write it.
    //    If that fails, nothing has been armed or shown.
    let saved = current;
    if (edit) {
      const changes = edit(current);
      saved = { ...current, ...changes };
      const planned = plan(saved.alarms, context(saved));
      saved.alarms = guard(current.alarms, planned, clock.now());
      await noteCancels(strayIds(saved.alarms, context(saved)), context(saved));
      await storage.write(saved, Object.keys(changes) as SavedKey[]);
    }

    // 3. Write what the phone's events changed. A full disk keeps no alarm unarmed.
    const isWritten = await succeeds("Could not store a pass", async () => {
      await storage.write(saved, readKeys);
      await slots.ringSession.write(session);
    });

    // 4. Arm, then show. A failed read leaves what is armed alone.
    const hasAlarms = readKeys.includes("alarms");
    if (hasAlarms) {
      refusedIds = await arm(device, saved.alarms, context(saved), refusedIds);
    }
    show(saved, refusedIds);

    // 5. The phone forgets an event only once all that it caused is in storage.
    const isDone = await succeeds("Could not finish a pass", async () => {
      const last = status.events.at(-1);
      const isStored = isWritten && hasAlarms && readKeys.includes("journal");
      if (last && isStored) scheduler.acknowledge(last.sequence);
      if (isStored && refusedIds.length === 0) await slots.cancelling.write([]);
    });
    if (isWritten && isDone && refusedIds.length === 0 && storage.isRead()) {
      retry.stop();
    } else {
      retry.later();
    }
  }

  /** What is saved, as the phone's events leave it. Nothing is written yet. */
  function take(): {
    status: RingStatus;
    session: StoredRingSession | null;
    context(saved: Saved): PlanContext;
    current: Saved;
  } {
    const mirror = new Map(scheduler.mirror().map((held) => [held.id, held]));
    const status = scheduler.ringStatus();
    const session = followRing(status);
    const ringingIds = new Set(status.ring?.queue.map((due) => due.alarmId));
    const phone = { mirror, ringingIds, now: clock.now(), zone: clock };
    const context = (saved: Saved): PlanContext => ({
      ...saved,
      ...phone,
      pause: saved.settings.pause,
    });

    const stored = storage.saved();
    const journal = applyEvents(stored.journal, status.events, stored.alarms);
    const known = context({ ...stored, journal });
    const found = slots.alarms.isWhole
      ? stored.alarms
      : withRecovered(stored.alarms, known).filter(
          (alarm) =>
            stored.alarms.includes(alarm) ||
            !slots.cancelling.value.includes(alarm.id),
        );
    const current = { ...stored, journal, alarms: plan(found, known) };
    return { status, session, context, current };
  }

  /** So that an alarm whose cancel never reaches the phone is known if it rings. */
  async function noteCancels(
    ids: string[],
    { ringingIds }: PlanContext,
  ): Promise<void> {
    if (ids.length === 0) return;
    await succeeds("Could not note a cancel", () =>
      slots.cancelling.write(ids.filter((id) => !ringingIds.has(id))),
    );
  }

  async function succeeds(
    what: string,
    work: () => Promise<void>,
  ): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      log.error(what, error);
      return false;
    }
  }

  function sync(): void {
    if (isSyncQueued) return;
    isSyncQueued = true;
    void queue(async () => {
      isSyncQueued = false;
      if (!(await succeeds("A pass failed", pass))) retry.later();
    });
  }

  function refresh(): void {
    if (!storage.isRead()) void storage.readWhatItCan().then(sync);
    void queue(rearm).then(sync);
  }

  function start(): void {
    void queue(async () => {
      // The first screen goes first.
      await new Promise<void>((resolve) => clock.after(0, resolve));
      await Promise.all([rearm(), storage.readWhatItCan()]);
    });
    sync();
  }

  async function rearm(): Promise<void> {
    const isArmed = await succeeds("Could not re-arm", () =>
      withDeadline(scheduler.rearm(), PATIENCE_MS, clock),
    );
    if (isArmed) return;
    // With nothing known to be armed, each alarm is sent again.
    const on = slots.alarms.value.filter(({ enabled }) => enabled);
    refusedIds = [...new Set([...refusedIds, ...on.map(({ id }) => id)])];
  }

  async function change<Key extends SavedKey>(
    keys: Key[],
    edit: Edit<Key>,
  ): Promise<void> {
    let isAbandoned = false;
    const work = storage
      .read(keys)
      .then(() => queue(() => (isAbandoned ? undefined : pass(edit))));
    try {
      await withDeadline(work, PATIENCE_MS, clock);
    } catch (error) {
      isAbandoned = true;
      // Part of it may have been written.
      sync();
      throw error;
    }
  }

  return { change, sync, refresh, start };
}
