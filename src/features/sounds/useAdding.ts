import { useStore } from "jotai";
import { useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { savedSoundsAtom } from "#/atoms/saved";
import { toastAtom } from "#/atoms/toast";
import type { PickedSound } from "#/core/device/Sounds";
import { isolated } from "#/core/text/userText";
import { useDevice } from "#/hooks/useDevice";
import { MAX_OWN_SOUNDS, MAX_SOUND_MEGABYTES } from "#/models/Sound";

import { addSoundAtom } from "./soundActions";

export interface Outcome {
  text: string;
  /** The sound that was added. Without one, the text is an error. */
  soundId?: string;
}

type Chooser = "pickFile" | "pickTone";

/** Takes a sound from the phone's chooser to the list, and says how it went. */
export function useAdding(onOutcome: (outcome: Outcome) => void): {
  isCopying: boolean;
  add(chooser: Chooser): Promise<void>;
} {
  const { t } = useTranslation();
  const { sounds, log } = useDevice();
  const store = useStore();
  const [isCopying, setIsCopying] = useState(false);

  // A slow copy can outlast the sheet. Then a toast tells the outcome.
  const report = useRef(onOutcome);
  useLayoutEffect(() => {
    report.current = onOutcome;
    return () => {
      report.current = ({ text, soundId }) =>
        store.set(toastAtom, { text, isError: !soundId });
    };
  });

  async function copy(picked: PickedSound): Promise<Outcome> {
    setIsCopying(true);
    try {
      const added = await store.set(addSoundAtom, picked);
      if (typeof added === "string") {
        const megabytes = MAX_SOUND_MEGABYTES;
        return { text: t(`sounds.refused.${added}`, { megabytes }) };
      }
      const name = isolated(added.sound.name);
      return {
        text: t(added.isNew ? "sounds.added" : "sounds.known", { name }),
        soundId: added.sound.id,
      };
    } catch (error) {
      log.error("Could not keep a sound", error);
      return { text: t("common.notSavedToast") };
    } finally {
      setIsCopying(false);
    }
  }

  async function add(chooser: Chooser): Promise<void> {
    if (store.get(savedSoundsAtom).length >= MAX_OWN_SOUNDS) {
      const text = t("sounds.refused.tooMany", { count: MAX_OWN_SOUNDS });
      return report.current({ text });
    }
    let picked;
    try {
      picked = await sounds[chooser]();
    } catch (error) {
      log.error("Could not open a chooser of sounds", error);
      return report.current({ text: t("sounds.refused.noChooser") });
    }
    if (!picked) return;
    const outcome = await copy(picked);
    report.current(outcome);
  }

  return { isCopying, add };
}
