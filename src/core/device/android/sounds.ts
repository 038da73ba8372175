import { SOUND_REFUSALS, type Sounds } from "#/core/device/Sounds";

import type { Spec } from "./specs/NativeRoustSounds";

/** Some file providers do not call Ogg or FLAC audio. */
const AUDIO_TYPES = ["audio/*", "application/ogg", "application/x-flac"];

export function createSounds(native: Spec): Sounds {
  return {
    async pickFile() {
      const { pick, errorCodes } =
        await import("@react-native-documents/picker");
      return pick({ type: AUDIO_TYPES }).then(
        ([{ uri, name, size }]) => ({ uri, name: name ?? "", bytes: size }),
        (error: { code?: string }) => {
          if (error.code === errorCodes.OPERATION_CANCELED) return null;
          if (error.code === errorCodes.IN_PROGRESS) return null;
          throw error;
        },
      );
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
