import type { Log } from "../Device";
import type { Spec } from "./specs/NativeRoustLog";

/** Writes to logcat, under the same tag as Kotlin's failures. */
export function createLog(native: Spec): Log {
  return {
    error(what, cause) {
      const stack = cause instanceof Error ? cause.stack : undefined;
      native.error(`${what}\n${stack ?? String(cause)}`);
    },
  };
}
