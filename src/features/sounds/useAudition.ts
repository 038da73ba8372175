import { useStore } from "jotai";
import { useEffect, useState } from "react";

import { ringFlowShowsAtom } from "#/atoms/ring";
import { useDevice } from "#/hooks/useDevice";

/** A vibration-only alarm still lets its sounds be heard while choosing. */
const QUIETEST = 10;

/** Plays one sound at a time, until the app is left or an alarm takes over. */
export function useAudition(
  volume: number,
): [string | null, (soundId: string | null) => void] {
  const { feedback, display } = useDevice();
  const store = useStore();
  const [playing, play] = useState<string | null>(null);

  useEffect(() => {
    if (!playing) return;
    const endings = [
      feedback.audition(playing, Math.max(volume, QUIETEST)),
      display.onVisibilityChange((visible) => visible || play(null)),
      store.sub(ringFlowShowsAtom, () => play(null)),
    ];
    return () => endings.forEach((end) => end());
  }, [playing, volume, feedback, display, store]);

  return [playing, play];
}
