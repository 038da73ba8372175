import type { Cancel } from "#/core/device/Device";

/** Runs the task now and once every period. A slow run delays the next one. */
export function repeatPaced(
  periodMs: number,
  task: () => Promise<void>,
): Cancel {
  let cancelled = false;
  let timer: ReturnType<typeof setTimeout>;

  async function run(): Promise<void> {
    while (!cancelled) {
      const period = new Promise<void>((resolve) => {
        timer = setTimeout(resolve, periodMs);
      });
      await Promise.all([period, task()]);
    }
  }

  void run();
  return () => {
    cancelled = true;
    clearTimeout(timer);
  };
}
