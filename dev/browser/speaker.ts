import type { Feedback } from "#/core/device/Feedback";
import { SECOND_MS } from "#/core/time/units";

import type { HeardSound } from "../../test/phone/AlarmService";
import type { Handset } from "../../test/phone/Handset";

const FOLDER = "../../android/app/src/main/res/raw";
const URLS = import.meta.glob<string>(
  "../../android/app/src/main/res/raw/*.wav",
  {
    eager: true,
    import: "default",
  },
);

/** Plays what the phone is sounding, from the files that Android ships. */
export function connectSpeaker(handset: Handset): Feedback {
  const player = document.body.appendChild(new Audio());
  player.loop = true;
  let auditioned: Omit<HeardSound, "kind"> | null = null;
  let loaded: string | undefined;

  function follow(): void {
    const sound = handset.alarms.sound() ?? auditioned;
    if (sound?.file !== loaded) player.pause();
    if (sound && sound.file !== loaded) {
      player.src = URLS[`${FOLDER}/${sound.file}.wav`] ?? "";
    }
    loaded = sound?.file;
    if (!sound) return;
    player.volume = sound.volume / 100;
    // A browser stays silent until the page is touched. The next try succeeds.
    if (player.paused) player.play().catch(() => {});
  }

  handset.changed.listen(follow);
  setInterval(follow, SECOND_MS);
  follow();

  return {
    // A desk has nothing to vibrate.
    haptic() {},
    audition(file, volume) {
      auditioned = { file, volume };
      follow();
      return () => {
        auditioned = null;
        follow();
      };
    },
  };
}
