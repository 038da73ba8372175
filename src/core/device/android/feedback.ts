import type { Cancel } from "../Device";
import type { Feedback } from "../Feedback";
import type { Spec } from "./specs/NativeRoustFeedback";

export function createFeedback(native: Spec): Feedback {
  let stopLatest: Cancel | undefined;

  return {
    haptic: (kind) => native.haptic(kind),
    audition(soundId, volume) {
      native.startAudition(soundId, volume);
      // There is one player, so an older audition must not stop a newer one.
      const stop = (): void => {
        if (stop === stopLatest) native.stopAudition();
      };
      stopLatest = stop;
      return stop;
    },
  };
}
