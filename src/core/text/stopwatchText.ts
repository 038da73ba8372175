import { SECOND_MS } from "#/core/time/units";
import { twoDigits } from "#/core/time/wallClock";

/** "1:48", or "1:02:05" from an hour up. */
export function stopwatchText(durationMs: number): string {
  const seconds = Math.round(durationMs / SECOND_MS);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const start = hours > 0 ? `${hours}:${twoDigits(minutes % 60)}` : minutes;
  return `${start}:${twoDigits(seconds % 60)}`;
}
