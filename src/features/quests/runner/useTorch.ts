import { atom, useStore } from "jotai";
import { useState } from "react";

import { openStepAtom } from "#/atoms/ring";

const litStepAtom = atom<string | null>(null);

/** The torch's switch. A step that starts again after an idle return finds it as it was. */
export function useTorch(): [boolean, (on: boolean) => void] {
  const store = useStore();
  const [step] = useState(() => store.get(openStepAtom));
  const [isOn, setIsOn] = useState(
    () => step !== null && store.get(litStepAtom) === step,
  );

  function switchTorch(on: boolean): void {
    store.set(litStepAtom, on ? step : null);
    setIsOn(on);
  }
  return [isOn, switchTorch];
}
