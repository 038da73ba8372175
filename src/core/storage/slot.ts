import type { KeyValueStorage } from "../device/KeyValueStorage";
import type { Salvaged, Shape } from "./salvage";

/** One storage key: what it held at start, and the way to replace that. */
export interface Slot<Value> extends Salvaged<Value> {
  write(value: Value): Promise<void>;
}

export async function openSlot<Value>(
  storage: KeyValueStorage,
  key: string,
  shape: Shape<Value>,
): Promise<Slot<Value>> {
  let stored: string | null = null;
  let found: Salvaged<Value> = { value: shape.empty, damaged: false };
  try {
    stored = await storage.getItem(key);
    if (stored !== null) found = shape.salvage(JSON.parse(stored));
  } catch {
    found = { value: shape.empty, damaged: true };
  }

  let owesBackup = found.damaged;
  async function write(value: Value): Promise<void> {
    const json = JSON.stringify(value);
    // After a failed read, the empty value must not replace what may be whole.
    if (json === (stored ?? JSON.stringify(shape.empty))) return;
    if (owesBackup) {
      const raw = stored ?? (await storage.getItem(key));
      if (raw !== null) await storage.setItem(`${key}_backup`, raw);
      owesBackup = false;
    }
    await storage.setItem(key, json);
    stored = json;
  }

  const slot = { ...found, write };
  if (found.damaged) await tryWrite(slot, found.value);
  return slot;
}

/** For writes that must not hold up a ring. Resolves to whether it worked. */
export function tryWrite<Value>(
  slot: Slot<Value>,
  value: Value,
): Promise<boolean> {
  return slot.write(value).then(
    () => true,
    () => false,
  );
}
