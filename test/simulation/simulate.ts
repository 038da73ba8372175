import { Life } from "./Life";
import { Objection } from "./model/promises";
import { makeMove } from "./moves";
import { recordTrace } from "./trace";

/** Each phone has a seed of its own, so a failure replays in a moment. */
const MORNINGS_PER_PHONE = 100;

/** The app makes one up for each save, so it differs in a replay. */
const RANDOM_ID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/**
 * Resolves to counts of what happened. A morning is one alarm falling due.
 * `sabotage` is given each new FakePhone, to break it on purpose.
 */
export async function simulate({
  mornings,
  seed,
  sabotage,
  onProgress,
  onTrace,
}) {
  const counts = {};
  const count = (what) => (counts[what] = (counts[what] ?? 0) + 1);

  for (let lived = 0; lived < mornings; lived += MORNINGS_PER_PHONE) {
    const phoneSeed = seed + lived / MORNINGS_PER_PHONE;
    const share = Math.min(MORNINGS_PER_PHONE, mornings - lived);
    const life = new Life(phoneSeed, count);
    sabotage?.(life.phone);
    if (onTrace) recordTrace(life.handset, phoneSeed, onTrace);
    try {
      life.handset.openApp();
      while (life.model.mornings < share) await makeMove(life);
    } catch (error) {
      throw new Error(
        [
          error instanceof Objection ? error.message : error.stack,
          `\nSeed ${phoneSeed}. The last steps:`,
          ...life.lastSteps(),
          `\nReplay: npm run simulate -- ${share} ${phoneSeed}`,
        ]
          .join("\n")
          .replace(RANDOM_ID, "…"),
      );
    }
    await onProgress?.(lived + share);
  }
  return counts;
}
