import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { sendRingEventAtom } from "#/atoms/ring";
import { useDevice } from "#/hooks/useDevice";

import { CHECKPOINT_MS } from "../services/ringRules";

/** Stores a step's time as it passes, so a restart does not put off the way out. */
export function useCheckpoints(): void {
  const { clock } = useDevice();
  const send = useAtomValue(sendRingEventAtom);

  useEffect(() => {
    let cancel = clock.after(CHECKPOINT_MS, checkpoint);
    function checkpoint(): void {
      cancel = clock.after(CHECKPOINT_MS, checkpoint);
      send({ type: "timePassed" });
    }
    return () => cancel();
  }, [clock, send]);
}
