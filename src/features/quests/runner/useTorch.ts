import { atom, useStore } from "jotai";
import { useState } from "react";

import { ringSessionAtom } from "#/atoms/ring";

/** Names the open step of a real chain. A preview or a trial has none. */
const openStepAtom = atom((get) => {
  const session = get(ringSessionAtom);
  if (session?.state !== "questing") return null;
  return `${session.id}/${session.currentStep}`;
});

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
