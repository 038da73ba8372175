import { atom } from "jotai";

import { deviceAtom } from "#/atoms/device";
import {
  changeSavedAtom,
  changeSoundsAtom,
  savedSoundsAtom,
  storageTroubleAtom,
} from "#/atoms/saved";
import type { PickedSound, SoundRefusal } from "#/core/device/Sounds";
import { t } from "#/core/i18n";
import { toIso } from "#/core/time/units";
import { freeName, tidyName } from "#/features/belongings/names";
import { MAX_SOUND_MEGABYTES, type OwnSound } from "#/models/Sound";

import { afterDeleting, defaultWithout } from "./soundChoice";
import { soundList } from "./soundList";

const MAX_BYTES = MAX_SOUND_MEGABYTES * 2 ** 20;
const EXTENSION = /\.(3g\w+|[a-z]\w{1,3})$/i;

/**
 * Resolves to the sound as it is listed, which is an earlier one if that has the
 * same content. Rejects, with nothing kept, if a write fails.
 */
export const addSoundAtom = atom(
  null,
  async (
    get,
    set,
    picked: PickedSound,
  ): Promise<{ sound: OwnSound; isNew: boolean } | SoundRefusal> => {
    const { sounds, clock } = get(deviceAtom);
    if ((picked.bytes ?? 0) > MAX_BYTES) return "tooLarge";
    const kept = await sounds.keep(picked.uri, MAX_BYTES);
    if (typeof kept === "string") return kept;

    const name =
      tidyName(picked.name.replace(EXTENSION, "")) || t("sounds.unnamed");
    let sound = { ...kept, name, createdAt: toIso(clock.now()) };
    let isNew = true;
    await get(changeSoundsAtom)((saved) => {
      const known = saved.find(({ id }) => id === kept.id);
      isNew = !known;
      sound = known ?? { ...sound, name: freeName(name, soundList(saved)) };
      return known ? saved : [...saved, sound];
    }).finally(() => set(removeUnlistedCopyAtom, kept.id));
    return { sound, isNew };
  },
);

/** Its alarms take the default. Rejects if the write fails, or one of them is guarded. */
export const deleteSoundAtom = atom(null, (get, set, id: string) =>
  get(changeSavedAtom)(
    ["sounds", "settings", "alarms"],
    ({ sounds, settings, alarms }) => {
      const defaultSoundId = defaultWithout(id, settings.defaultSoundId);
      return {
        sounds: sounds.filter((sound) => sound.id !== id),
        settings: { ...settings, defaultSoundId },
        alarms: alarms.map((alarm) => {
          const choice = afterDeleting(id, alarm, defaultSoundId);
          return choice ? { ...alarm, ...choice } : alarm;
        }),
      };
    },
  ).then(() => set(removeUnlistedCopyAtom, id)),
);

/** An unread list may still name the copy, so then it stays. */
const removeUnlistedCopyAtom = atom(null, async (get, _set, id: string) => {
  if (get(storageTroubleAtom).unread.includes("sounds")) return;
  if (get(savedSoundsAtom).some((sound) => sound.id === id)) return;
  const { sounds, log } = get(deviceAtom);
  try {
    await sounds.remove(id);
  } catch (error) {
    log.error("Could not remove a sound's copy", error);
  }
});
