import * as v from "valibot";

export interface Salvaged<Value> {
  value: Value;
  /** Something was there that could not be read. */
  damaged: boolean;
}

export interface Shape<Value> {
  empty: Value;
  /** Keeps as much of the parsed JSON as is valid. */
  salvage(json: unknown): Salvaged<Value>;
}

type Schema<Value> = v.GenericSchema<unknown, Value>;

/** One bad record, or a second with the same id, costs only itself. */
export function listOf<Item extends { id: string }>(
  schema: Schema<Item>,
): Shape<Item[]> {
  return {
    empty: [],
    salvage(json) {
      if (!Array.isArray(json)) return { value: [], damaged: true };
      const items = new Map<string, Item>();
      for (const record of json) {
        const { success, output } = v.safeParse(schema, record);
        if (success && !items.has(output.id)) items.set(output.id, output);
      }
      return { value: [...items.values()], damaged: items.size < json.length };
    },
  };
}

/** One bad field goes back to its default, and the others are kept. */
export function fieldsOf<Value extends object>(
  schema: Schema<Value>,
  empty: Value,
): Shape<Value> {
  return {
    empty,
    salvage(json) {
      let value = empty;
      for (const [name, field] of Object.entries(json ?? {})) {
        const parsed = v.safeParse(schema, { ...value, [name]: field });
        if (parsed.success) value = parsed.output;
      }
      return { value, damaged: !v.is(schema, json) };
    },
  };
}

export function oneOrNone<Value>(schema: Schema<Value>): Shape<Value | null> {
  return {
    empty: null,
    salvage(json) {
      const { success, output } = v.safeParse(v.nullable(schema), json);
      return { value: success ? output : null, damaged: !success };
    },
  };
}
