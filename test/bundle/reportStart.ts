// Reports the time and the modules from start to each first screen.
import { appAt, FIRST_SCREENS, type Start, timeStart } from "./firstScreen";
import { readBundle } from "./runtime/Engine";

const RUNS = 7;

async function report(): Promise<void> {
  const bundle = readBundle();
  for (const [screen, { at, words }] of Object.entries(FIRST_SCREENS)) {
    const starts: Start[] = [];
    while (starts.length < RUNS) {
      const app = await appAt(at, bundle);
      global.gc?.();
      starts.push(await timeStart(app, bundle, words));
    }
    const { ms, atRestMs, modules } = starts.sort((a, b) => a.ms - b.ms)[
      (RUNS - 1) / 2
    ]!;
    console.log(
      `To ${screen}: ${ms.toFixed(0)} ms and ${modules.length} modules, at rest after ${atRestMs.toFixed(0)} ms`,
    );
  }
}

void report();
