import type { KeyValueStorage } from "#/core/device/KeyValueStorage";

import type { Salvaged, Shape } from "./salvage";

/** One storage key, and as much of its value as could be read. */
export interface Slot<Value> extends Readonly<Salvaged<Value>> {
  /** Reads again if no read has worked yet. Rejects if this one fails too. */
  read(): Promise<Value>;
  /** Replaces nothing that is unread, or damaged and not yet backed up. */
  write(value: Value): Promise<void>;
}

export async function openSlot<Value>(
  storage: KeyValueStorage,
  key: string,
  shape: Shape<Value>,
): Promise<Slot<Value>> {
  let raw: string | null | undefined;
  const slot = { value: shape.empty, damaged: true, read, write };

  async function read(): Promise<Value> {
    if (raw === undefined) {
      raw = await storage.getItem(key);
      Object.assign(slot, parse(raw, shape));
    }
    return slot.value;
  }

  async function write(value: Value): Promise<void> {
    await read();
    const json = JSON.stringify(value);
    if (slot.damaged) await storage.setItem(`${key}_backup`, raw ?? "");
    if (json !== (raw ?? JSON.stringify(shape.empty))) {
      await storage.setItem(key, json);
      raw = json;
    }
    Object.assign(slot, { value, damaged: false });
  }

  await read().catch(untilNextTry);
  return slot;
}

function parse<Value>(
  raw: string | null,
  shape: Shape<Value>,
): Salvaged<Value> {
  if (raw === null) return { value: shape.empty, damaged: false };
  try {
    return shape.salvage(JSON.parse(raw));
  } catch {
    return { value: shape.empty, damaged: true };
  }
}

/** For storage work that nobody waits for. Each return to the app retries it. */
export function untilNextTry(): void {}
