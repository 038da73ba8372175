import { SOUND_REFUSALS, type Sounds } from "#/core/device/Sounds";

import { askPicker, type LoadPicker } from "./documentPicker";
import type { Spec } from "./specs/NativeRoustSounds";

/** Some file providers do not call Ogg or FLAC audio. */
const AUDIO_TYPES = ["audio/*", "application/ogg", "application/x-flac"];

export function createSounds(native: Spec, loadPicker?: LoadPicker): Sounds {
  return {
    async pickFile() {
      const file = await askPicker(
        ({ pick }) => pick({ type: AUDIO_TYPES }),
        loadPicker,
      );
      return file && { uri: file.uri, name: file.name ?? "", bytes: file.size };
    },
    async pickTone() {
      const tone = await native.pickTone();
      return tone && { ...tone, bytes: null };
    },
    keep: (uri, maxBytes) =>
      native.keep(uri, maxBytes).catch((error: { code?: string }) => {
        const refusal = SOUND_REFUSALS.find((known) => known === error.code);
        if (refusal) return refusal;
        throw error;
      }),
    remove: (id) => native.remove(id),
  };
}
