import type { Device } from "#/core/device/Device";
import { withDeadline } from "#/core/time/deadline";

import { migrateHistory } from "./migration";
import type { Shape } from "./salvage";
import {
  type DamageNotice,
  SAVED_KEYS,
  SHAPES,
  type StorageKey,
  type Stored,
} from "./shapes";
import { createSlot, type Slot } from "./slot";

export type SavedKey = (typeof SAVED_KEYS)[number];

/** The user's data. */
export type Saved = Pick<Stored, SavedKey>;

type Slots = { [Key in StorageKey]: Slot<Stored[Key]> };

export interface Trouble {
  /** Damage whose notice the user has not closed. */
  notices: DamageNotice[];
  /** Keys whose every read has failed or hung. */
  unread: SavedKey[];
}

/** Short enough for an alarm to have its screen within 2 seconds. */
const BRIEF_WAIT_MS = 1500;

export interface Storage {
  slots: Slots;
  /** A key that is unread so far is empty here. */
  saved(): Saved;
  readKeys(): SavedKey[];
  isRead(): boolean;
  /** Rejects if one of these keys still cannot be read. */
  read(keys: StorageKey[]): Promise<void>;
  /** Tries each unread key twice, and waits only briefly for them. Never rejects. */
  readWhatItCan(options?: { except: StorageKey }): Promise<void>;
  /** Writes those of these keys that have changed or need repair. */
  write(saved: Saved, keys: SavedKey[]): Promise<void>;
  trouble(saved: Saved): Trouble;
  /** Alarms that were deleted or switched off, which the phone may still hold. */
  cancelledIds(): string[];
}

export function createStorage(
  device: Pick<Device, "storage" | "clock" | "log">,
): Storage {
  const named = Object.entries<Shape<unknown>>(SHAPES).map(
    ([key, shape]) => [key, createSlot(device, key, shape)] as const,
  );
  const slots = Object.fromEntries(named) as Slots;
  const tried = new Set<string>();

  const logFailure = (what: string) => (error: unknown) =>
    device.log.error(`Could not read ${what}`, error);

  function saved(): Saved {
    const values = SAVED_KEYS.map((key) => [key, slots[key].value]);
    const stored = Object.fromEntries(values) as Saved;
    if (!slots.journal.isRead) return stored;
    return { ...stored, ...migrateHistory(stored, device.clock) };
  }

  /** The stored notices, and one for each key that is still to be repaired. */
  function notices({ alarms }: Saved): DamageNotice[] {
    const fresh = SAVED_KEYS.flatMap((key) => {
      const { damage } = slots[key];
      const found = alarms.length - slots.alarms.value.length;
      const recovered = key === "alarms" ? Math.max(0, found) : 0;
      return damage ? { key, ...damage, recovered } : [];
    });
    const known = slots.damage.value.map((notice) => JSON.stringify(notice));
    const added = fresh.filter((one) => !known.includes(JSON.stringify(one)));
    return added.length
      ? [...slots.damage.value, ...added]
      : slots.damage.value;
  }

  async function write(values: Saved, keys: SavedKey[]): Promise<void> {
    const writeKey = async <Key extends SavedKey>(key: Key): Promise<void> => {
      // Before the repair, after which nothing would show that there was damage.
      if (slots[key].damage) await slots.damage.write(notices(values));
      await slots[key].write((values as Stored)[key]);
    };
    for (const key of SAVED_KEYS) if (keys.includes(key)) await writeKey(key);
  }

  return {
    slots,
    saved,
    write,
    readKeys: () => SAVED_KEYS.filter((key) => slots[key].isRead),
    isRead: () => named.every(([, slot]) => slot.isRead),
    async read(keys) {
      await Promise.all(keys.map((key) => slots[key].read()));
    },
    async readWhatItCan(options) {
      const wanted = named.filter(
        ([key, slot]) => !slot.isRead && key !== options?.except,
      );
      const reads = wanted.map(([key, slot]) =>
        slot.read().catch(slot.read).catch(logFailure(key)),
      );
      await withDeadline(Promise.all(reads), BRIEF_WAIT_MS, device.clock).catch(
        logFailure("storage"),
      );
      wanted.forEach(([key]) => tried.add(key));
    },
    trouble: (values) => ({
      notices: notices(values),
      unread: SAVED_KEYS.filter((key) => tried.has(key) && !slots[key].isRead),
    }),
    cancelledIds: () =>
      slots.cancelling.value.filter(
        (id) =>
          slots.alarms.isWhole &&
          !slots.alarms.value.some(
            (alarm) => alarm.id === id && (alarm.enabled || alarm.spent),
          ),
      ),
  };
}
