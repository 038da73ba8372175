import { useSyncExternalStore } from "react";

const wide = matchMedia("(min-width: 600px)");

function subscribe(listener: () => void): () => void {
  wide.addEventListener("change", listener);
  return () => wide.removeEventListener("change", listener);
}

/** Whether the window has room for the phone's frame and the open panel. */
export function useIsFramed(): boolean {
  return useSyncExternalStore(subscribe, () => wide.matches);
}
