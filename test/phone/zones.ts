import { tzOffset } from "@date-fns/tz";

import type { Zone } from "#/core/device/Clock";
import { MINUTE_MS } from "#/core/time/units";

/** Every zone changes its offset on a quarter of an hour. */
const STEP_MS = 15 * MINUTE_MS;
const MOST_KEPT = 50_000;

const offsets = new Map<string, number>();

/** Answers are kept, since `Intl` is far slower at this than Android is. */
export function zoneNamed(name: string): Zone {
  return {
    offsetAt(atMillis) {
      const key = `${name} ${Math.floor(atMillis / STEP_MS)}`;
      const known = offsets.get(key);
      if (known !== undefined) return known;
      if (offsets.size > MOST_KEPT) offsets.clear();
      const offset = tzOffset(name, new Date(atMillis)) * MINUTE_MS;
      offsets.set(key, offset);
      return offset;
    },
  };
}
