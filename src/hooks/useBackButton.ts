import { useEffect } from "react";
import useLatestCallback from "use-latest-callback";

import { useDevice } from "./useDevice";

/** The handler mounted last hears Back first, and returns true to keep it. */
export function useBackButton(handler: () => boolean): void {
  const { display } = useDevice();
  const onBack = useLatestCallback(handler);
  useEffect(() => display.onBack(onBack), [display, onBack]);
}
