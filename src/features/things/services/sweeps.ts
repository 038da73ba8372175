import type { Look } from "#/core/device/Camera";
import { SECOND_MS } from "#/core/time/units";
import { FRAMES_TO_MATCH, streakAfter } from "#/core/vision/confidence";
import {
  type Likeness,
  likenessOf,
  recogniserOf,
  similarity,
} from "#/core/vision/embeddings";

export const LOOK_PERIOD_MS = SECOND_MS / 3;
const LOOKS_NEEDED = 12;

/** Above this similarity, the camera has not moved. */
const SAME_VIEW = 0.95;

export type Flaw = "dark" | "featureless";

/** A few seconds of camera work, which take one look at a time. */
export interface Sweep<Result> {
  /** Why a look does not count. */
  flawOf(look: Look): Flaw | null;
  /** Progress runs from 0 to 1. The sweep is over once there is a result. */
  take(look: Look): { progress: number; result?: Result };
}

/** Learns a thing from several sides. A camera that stands still takes twice as long. */
export function learning(): Sweep<Likeness> {
  const kept: Look[] = [];
  let repeats = 0;

  function flawOf({ isDark, embeddings }: Look): Flaw | null {
    if (isDark) return "dark";
    return embeddings.length === 0 ? "featureless" : null;
  }

  const isRepeat = ({ embeddings: [view] }: Look): boolean =>
    kept.some(({ embeddings: [seen] }) => similarity(seen!, view!) > SAME_VIEW);

  return {
    flawOf,
    take(look) {
      if (!flawOf(look)) {
        if (isRepeat(look)) repeats++;
        else kept.push(look);
      }
      const progress = Math.min((kept.length + repeats / 2) / LOOKS_NEEDED, 1);
      return { progress, result: progress < 1 ? undefined : likenessOf(kept) };
    },
  };
}

/** Tries the bed by the morning's rule. A bed may be plain, but a dark one proves nothing. */
export function bedTest(likeness: Likeness): Sweep<"distinct" | "confused"> {
  const confidenceIn = recogniserOf(likeness);
  let counted = 0;
  let streak = 0;

  return {
    flawOf: ({ isDark }) => (isDark ? "dark" : null),
    take(look) {
      streak = streakAfter(streak, confidenceIn(look));
      if (!look.isDark) counted++;
      const progress = Math.min(counted / LOOKS_NEEDED, 1);
      if (streak >= FRAMES_TO_MATCH) return { progress, result: "confused" };
      const isOver = progress === 1 && streak === 0;
      return { progress, result: isOver ? "distinct" : undefined };
    },
  };
}
