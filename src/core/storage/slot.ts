import type { Device } from "#/core/device/Device";
import { withDeadline } from "#/core/time/deadline";
import { SECOND_MS } from "#/core/time/units";

import { ALL_LOST, type Salvaged, type Shape } from "./salvage";

/** A change, or any call in it, has failed if it takes longer. */
export const PATIENCE_MS = 10 * SECOND_MS;

/** One storage key, and as much of its value as could be read. */
export interface Slot<Value> extends Readonly<Salvaged<Value>> {
  readonly isRead: boolean;
  /** It has been stored before, and no record of it was lost. */
  readonly isWhole: boolean;
  /** Reads again if no read has worked yet. Rejects if this one fails too. */
  read(): Promise<void>;
  /** Replaces nothing that is unread, or damaged and not yet backed up. */
  write(value: Value): Promise<void>;
}

export function createSlot<Value>(
  { storage, clock }: Pick<Device, "storage" | "clock">,
  key: string,
  shape: Shape<Value>,
): Slot<Value> {
  let raw: string | null = null;
  /** False after a write that failed, which may have landed all the same. */
  let isCertain = true;
  const slot = { ...parse(null, shape), isRead: false, isWhole: false };

  const get = (name: string): Promise<string | null> =>
    withDeadline(storage.getItem(name), PATIENCE_MS, clock);
  const set = (name: string, text: string): Promise<void> =>
    withDeadline(storage.setItem(name, text), PATIENCE_MS, clock);

  async function read(): Promise<void> {
    if (slot.isRead) return;
    const text = await get(key);
    if (slot.isRead) return;
    raw = text;
    const { value, damage } = parse(raw, shape);
    const isWhole = raw !== null && (!damage || damage.lost === 0);
    Object.assign(slot, { value, damage, isWhole, isRead: true });
  }

  async function write(value: Value): Promise<void> {
    if (!slot.isRead) throw new Error(`${key} has not been read`);
    if (value === slot.value && isCertain && !slot.damage) return;
    if (slot.damage) await backUp(raw ?? "");
    const json = JSON.stringify(value);
    if (!isCertain || json !== (raw ?? JSON.stringify(shape.empty))) {
      isCertain = false;
      await set(key, json);
      isCertain = true;
      raw = json;
    }
    Object.assign(slot, { value, damage: null, isWhole: raw !== null });
  }

  /** The newest damage is in `_backup`. A fuller one moves aside for it. */
  async function backUp(damaged: string): Promise<void> {
    const [newest, fullest] = [`${key}_backup`, `${key}_fullest_backup`];
    const earlier = (await get(newest)) ?? "";
    if (
      earlier.length > damaged.length &&
      earlier.length > ((await get(fullest)) ?? "").length
    ) {
      await set(fullest, earlier);
    }
    await set(newest, damaged);
  }

  return Object.assign(slot, { read, write });
}

function parse<Value>(
  raw: string | null,
  shape: Shape<Value>,
): Salvaged<Value> {
  if (raw === null) return { value: shape.empty, damage: null };
  try {
    return shape.salvage(JSON.parse(raw));
  } catch {
    return { value: shape.empty, damage: ALL_LOST };
  }
}
