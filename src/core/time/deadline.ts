import type { Clock } from "#/core/device/Clock";

/** Rejects if the work has not settled in time. The work itself goes on. */
export function withDeadline<Value>(
  work: Promise<Value>,
  limitMs: number,
  clock: Pick<Clock, "after">,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(limitMs, () =>
      reject(new Error(`No answer within ${limitMs} ms`)),
    );
    void work.then(resolve, reject).finally(cancel);
  });
}
