import { useEffect, useEffectEvent } from "react";

import { useDevice } from "./useDevice";

/** The handler mounted last hears Back first, and returns true to keep it. */
export function useBackButton(handler: () => boolean): void {
  const { display } = useDevice();
  const onBack = useEffectEvent(handler);
  useEffect(() => display.onBack(() => onBack()), [display]);
}
