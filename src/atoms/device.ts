import { atom, type createStore, type WritableAtom } from "jotai";

import type { Device } from "#/core/device/Device";

export type Store = ReturnType<typeof createStore>;

/** An atom that start-up fills before anything reads it. */
export function injected<Value extends object>(
  name: string,
): WritableAtom<Value, [Value], void> {
  const holder = atom<Value | null>(null);
  return atom(
    (get) => {
      const value = get(holder);
      if (!value) throw new Error(`${name} was read before start-up set it`);
      return value;
    },
    (_get, set, value: Value) => set(holder, () => value),
  );
}

export const deviceAtom = injected<Device>("The device");
