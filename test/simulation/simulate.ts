import { Life } from "./Life";
import { DAY } from "./model/calendar";
import { Objection } from "./model/promises";
import { makeMove } from "./moves";

/** Each phone has a seed of its own, so a failure replays in a moment. */
const MORNINGS_PER_PHONE = 100;

/**
 * Lives through that many days, and resolves to counts of what happened.
 * `sabotage` is given each new FakePhone, to break it on purpose.
 */
export async function simulate({ mornings, seed, sabotage }) {
  const counts = {};
  const count = (what) => (counts[what] = (counts[what] ?? 0) + 1);

  for (let lived = 0; lived < mornings; lived += MORNINGS_PER_PHONE) {
    const phoneSeed = seed + lived / MORNINGS_PER_PHONE;
    const days = Math.min(MORNINGS_PER_PHONE, mornings - lived);
    const life = new Life(phoneSeed, count);
    sabotage?.(life.phone);
    try {
      while (life.elapsed < days * DAY) await makeMove(life);
    } catch (error) {
      throw new Error(
        [
          error instanceof Objection ? error.message : error.stack,
          `\nSeed ${phoneSeed}. The last steps:`,
          ...life.lastSteps(),
          `\nReplay: npm run simulate -- ${days} ${phoneSeed}`,
        ].join("\n"),
      );
    }
  }
  return counts;
}
