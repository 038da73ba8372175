import type { Feedback } from "#/core/device/Feedback";
import { SECOND_MS } from "#/core/time/units";
import { STANDARD_SOUND } from "#/models/Sound";

import type { HeardSound } from "../../test/phone/AlarmService";
import type { Handset } from "../../test/phone/Handset";
import { readOwnSound } from "./sounds";

const FOLDER = "../../android/app/src/main/res/raw";
const URLS = import.meta.glob<string>(
  "../../android/app/src/main/res/raw/*.wav",
  {
    eager: true,
    import: "default",
  },
);

function builtInUrl(file: string): string | undefined {
  return URLS[`${FOLDER}/${file}.wav`];
}

/** Plays what the phone is sounding: a file that Android ships, or the user's own. */
export function connectSpeaker(handset: Handset): Feedback {
  const player = document.body.appendChild(new Audio());
  player.loop = true;
  player.onerror = () => player.src.startsWith("blob:") && play(spareUrl());
  let auditioned: Omit<HeardSound, "kind"> | null = null;
  let wanted: string | undefined;
  let isLoaded = false;

  function follow(): void {
    const sound = handset.alarms.sound() ?? auditioned;
    if (sound?.file !== wanted) {
      player.pause();
      isLoaded = false;
      wanted = sound?.file;
      if (wanted) void load(wanted);
    }
    if (!sound || !isLoaded) return;
    player.volume = sound.volume / 100;
    // A browser stays silent until the page is touched. The next try succeeds.
    if (player.paused) player.play().catch(() => {});
  }

  async function load(file: string): Promise<void> {
    const builtIn = builtInUrl(file);
    if (builtIn) return play(builtIn);
    const audio = await readOwnSound(file).catch(console.warn);
    if (file === wanted) play(audio ? URL.createObjectURL(audio) : spareUrl());
  }

  function play(url: string): void {
    URL.revokeObjectURL(player.src);
    player.src = url;
    isLoaded = true;
    follow();
  }

  function spareUrl(): string {
    const alarm = handset.alarms.state.ring?.queue[0].alarm;
    return builtInUrl(alarm?.spareSound ?? STANDARD_SOUND) ?? "";
  }

  handset.changed.listen(follow);
  setInterval(follow, SECOND_MS);
  follow();

  return {
    // A desktop browser cannot vibrate.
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
