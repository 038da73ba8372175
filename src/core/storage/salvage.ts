import * as v from "valibot";

/** What reading a damaged value cost. */
export interface Damage {
  /** Records that could not be read. Null if not even their number is known. */
  lost: number | null;
  /** Records of which a field went back to a safe value. */
  mended: number;
}

export interface Salvaged<Value> {
  value: Value;
  damage: Damage | null;
}

export interface Shape<Value> {
  empty: Value;
  /** Keeps as much of the parsed JSON as is valid. */
  salvage(json: unknown): Salvaged<Value>;
}

export interface Mended<Value> {
  value: Value;
  /** The fields that were unreadable, and were replaced. */
  replaced: string[];
}

export const ALL_LOST: Damage = { lost: null, mended: 0 };

export function isRecord(json: unknown): json is Record<string, unknown> {
  return typeof json === "object" && json !== null && !Array.isArray(json);
}

/**
 * One bad field costs only that field, which takes its value from `spares`. A
 * required field that has none there costs the record. Unknown fields are kept.
 */
export function readRecord<Value extends object>(
  { entries }: v.GenericSchema<unknown, Value> & { entries: v.ObjectEntries },
  json: unknown,
  spares: Partial<Value> = {},
): Mended<Value> | null {
  if (!isRecord(json)) return null;
  const value = { ...json };
  const replaced: string[] = [];
  for (const name in entries) {
    const schema = entries[name] as v.GenericSchema;
    if (json[name] === undefined && schema.type === "optional") continue;
    if (v.is(schema, json[name])) continue;
    value[name] = spares[name as keyof Value];
    if (!v.is(schema, value[name])) return null;
    // JSON has no `undefined`, so some writers put null for "not set".
    if (json[name] !== null || value[name] !== undefined) replaced.push(name);
  }
  return { value: value as Value, replaced };
}

/** One bad record, or a second with the same id, costs only itself. */
export function listOf<Item extends { id: string }>(
  read: (json: unknown) => Mended<Item> | null,
): Shape<Item[]> {
  return {
    empty: [],
    salvage(json) {
      if (!Array.isArray(json)) return { value: [], damage: ALL_LOST };
      const items = new Map<string, Item>();
      let mended = 0;
      for (const record of json.map(read)) {
        if (!record || items.has(record.value.id)) continue;
        items.set(record.value.id, record.value);
        if (record.replaced.length > 0) mended += 1;
      }
      const lost = json.length - items.size;
      const damage = lost + mended > 0 ? { lost, mended } : null;
      return { value: [...items.values()], damage };
    },
  };
}

/** A value that is of use only whole. */
export function wholeOr<Value>(
  schema: v.GenericSchema<unknown, Value>,
  empty: Value,
): Shape<Value> {
  return {
    empty,
    salvage(json) {
      const { success, output } = v.safeParse(schema, json);
      return success
        ? { value: output, damage: null }
        : { value: empty, damage: ALL_LOST };
    },
  };
}
