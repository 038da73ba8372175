import pLimit from "p-limit";

import type { RingStatus } from "#/core/device/AlarmScheduler";
import type { Device } from "#/core/device/Device";
import { PATIENCE_MS } from "#/core/storage/slot";
import type { Saved, SavedKey, Storage } from "#/core/storage/storage";
import { withDeadline } from "#/core/time/deadline";
import { createRetry } from "#/core/time/retry";
import type { StoredRingSession } from "#/models/RingSession";

import { arm, armedIds } from "./arm";
import { guardAndGrace } from "./guard";
import { plan } from "./plan";
import { type Stock, takeStock } from "./takeStock";

/** Makes new values for the keys that it names, from all that is saved. */
type Edit<Key extends SavedKey> = (saved: Saved) => Pick<Saved, Key>;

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
  /** Asks the phone for its status, and brings the ring session up to it. */
  followRing(): {
    status: RingStatus | null;
    session: StoredRingSession | null;
  };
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
  /** Alarms that the phone has to be told of, whatever it seems to hold. */
  let unsentIds: string[] = [];
  let isSyncQueued = false;

  /** Save enters here. */
  async function change<Key extends SavedKey>(
    keys: Key[],
    edit: Edit<Key>,
  ): Promise<void> {
    let isAbandoned = false;
    const shown = new Promise<void>((onShown, onFailed) => {
      storage
        .read(keys)
        .then(() =>
          queue(() => (isAbandoned ? undefined : pass(edit, onShown))),
        )
        .catch(onFailed);
    });
    try {
      await withDeadline(shown, PATIENCE_MS, clock);
    } catch (error) {
      isAbandoned = true;
      // Part of it may have been written.
      sync();
      throw error;
    }
  }

  /**
   * Every change to what is saved or armed is one of these. A Save's pass arms
   * the alarm, the phone rings it, and the passes for its events fill the journal.
   */
  async function pass(
    edit?: (saved: Saved) => Partial<Saved>,
    onShown?: () => void,
  ): Promise<void> {
    // 1. Take the phone's events, and apply them to the journal and the alarms.
    const { status, session } = followRing();
    const stock = takeStock(device, storage, status);
    const { readKeys, contextOf } = stock;

    // 2. Apply the user's edit and write it. If that fails, nothing is armed or shown.
    const saved = edit ? await writeEdit(edit, stock) : stock.current;

    // 3. Arm, then show. While the alarms are unread, what is armed is left alone.
    const hasAlarms = readKeys.includes("alarms");
    if (hasAlarms) {
      unsentIds = await arm(device, saved.alarms, contextOf(saved), unsentIds);
    }
    show(saved, unsentIds);
    onShown?.();

    // 4. Write what the events changed. It comes second, so a slow disk delays no arming.
    const hasSession = await succeeds("Could not store the session", () =>
      slots.ringSession.write(session),
    );
    const isWritten = await succeeds("Could not store the events", () =>
      storage.write(saved, readKeys),
    );

    // 5. Acknowledge. The phone forgets an event only once all that it caused is stored.
    const isStored =
      hasSession && isWritten && hasAlarms && readKeys.includes("journal");
    const isDone =
      isStored &&
      (await succeeds("Could not acknowledge", () => acknowledge(status)));

    const isAllKnown = status && stock.hasMirror && storage.isRead();
    if (isDone && isAllKnown && unsentIds.length === 0) retry.stop();
    else retry.later();
  }

  /** Throws if the edit backs out of a guarded ring. */
  async function writeEdit(
    edit: (saved: Saved) => Partial<Saved>,
    { current, contextOf }: Stock,
  ): Promise<Saved> {
    const changes = edit(current);
    const edited = { ...current, ...changes };
    const context = contextOf(edited);
    const keys = Object.keys(changes) as SavedKey[];
    const isContextSame = keys.every((key) => key === "alarms");
    const settled = new Set(isContextSame ? current.alarms : []);
    const alarms = guardAndGrace(
      current.alarms,
      plan(edited.alarms, context, settled),
      context.now,
    );

    // Noted first, so that an alarm whose cancel never arrives is known if it rings.
    const stillArmed = new Set(armedIds(alarms));
    const cancelled = armedIds(current.alarms).filter(
      (id) => !stillArmed.has(id),
    );
    if (cancelled.length > 0) {
      const silent = cancelled.filter((id) => !context.ringingIds.has(id));
      await succeeds("Could not note a cancel", () =>
        slots.cancelling.write([...slots.cancelling.value, ...silent]),
      );
    }

    const saved = { ...edited, alarms };
    await storage.write(saved, keys);
    unsentIds = [...new Set([...unsentIds, ...cancelled])];
    return saved;
  }

  async function acknowledge(status: RingStatus | null): Promise<void> {
    const last = status?.events.at(-1);
    if (last) scheduler.acknowledge(last.sequence);
    if (unsentIds.length === 0) await slots.cancelling.write([]);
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
    unsentIds = [...new Set([...unsentIds, ...armedIds(slots.alarms.value)])];
  }

  return { change, sync, refresh, start };
}
