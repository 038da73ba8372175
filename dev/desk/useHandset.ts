import { useEffect, useReducer } from "react";

import { SECOND_MS } from "#/core/time/units";

import type { Handset } from "../../test/phone/Handset";

/** Renders again when the phone changes, and as its clock runs. */
export function useHandset(handset: Handset): void {
  const [, refresh] = useReducer((renders: number) => renders + 1, 0);
  useEffect(() => {
    const stopListening = handset.changed.listen(refresh);
    const ticking = setInterval(refresh, SECOND_MS);
    return () => {
      stopListening();
      clearInterval(ticking);
    };
  }, [handset]);
}
