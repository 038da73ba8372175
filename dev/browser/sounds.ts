import type { Sounds } from "#/core/device/Sounds";
import { SECOND_MS } from "#/core/time/units";
import { toHex } from "#/models/fields";

import type { Handset } from "../../test/phone/Handset";
import { pickTone } from "../desk/tonePicker";
import { chooseFile } from "./files";

/** The Cache Storage that stands in for Android's folder of copies. */
const FOLDER = "sounds";

function keyOf(id: string): string {
  return `/${FOLDER}/${encodeURIComponent(id)}`;
}

/** The same id as `SoundFolder.kt` gives. */
async function idOf(audio: Blob): Promise<string> {
  const hash = await crypto.subtle.digest("SHA-256", await audio.arrayBuffer());
  return `own-${toHex(new Uint8Array(hash, 0, 16))}`;
}

/** Its length in milliseconds, or 0 if it will not play. */
function tryOut(audio: Blob): Promise<number> {
  const player = new Audio(URL.createObjectURL(audio));
  return new Promise<number>((resolve) => {
    player.oncanplay = () => resolve(player.duration);
    player.onerror = () => resolve(0);
  }).then((seconds) => {
    URL.revokeObjectURL(player.src);
    return Number.isFinite(seconds) ? Math.round(seconds * SECOND_MS) : 0;
  });
}

export function browserSounds(handset: Handset): Sounds {
  return {
    async pickFile() {
      const file = await chooseFile("audio/*");
      if (!file) return null;
      const { name, size } = file;
      return { uri: URL.createObjectURL(file), name, bytes: size };
    },
    pickTone: () => pickTone(handset),
    async keep(uri, maxBytes) {
      const bytes = await fetch(uri)
        .then((source) => source.arrayBuffer())
        .catch(() => null);
      URL.revokeObjectURL(uri);
      if (!bytes) return "unreadable";
      // With no type, as on Android: the content alone says what it is.
      const audio = new Blob([bytes]);
      if (audio.size === 0) return "empty";
      if (audio.size > maxBytes) return "tooLarge";
      if (handset.memory.writesFail) throw new Error("The disk is full");
      const durationMs = await tryOut(audio);
      if (durationMs === 0) return "notAudio";
      const id = await idOf(audio);
      await (await caches.open(FOLDER)).put(keyOf(id), new Response(audio));
      return { id, durationMs };
    },
    async remove(id) {
      await (await caches.open(FOLDER)).delete(keyOf(id));
    },
  };
}

/** Rejects if the copy is gone or damaged. */
export async function readOwnSound(id: string): Promise<Blob> {
  const audio = await (await caches.match(keyOf(id)))?.blob();
  if (audio && (await idOf(audio)) === id) return audio;
  throw new Error(`The copy of ${id} is damaged`);
}

export async function removeOwnSounds(): Promise<void> {
  await caches.delete(FOLDER);
}
