import type { Handset } from "../../test/phone/Handset";

/** Makes the browser deliver keys and taps as Android does. */
export function connectInput(handset: Handset): void {
  addEventListener(
    "keydown",
    ({ key }) => key === "Escape" && handset.display.pressBack(),
    true,
  );

  // A browser clicks whatever has appeared under a lifting finger. Android
  // gives a touch only to the view that it began on.
  let touched: Element | null = null;
  addEventListener(
    "pointerdown",
    ({ target }) => (touched = target as Element),
    true,
  );
  addEventListener(
    "click",
    (event) => {
      if (event.pointerType === "touch" && !touched?.isConnected) {
        event.stopPropagation();
      }
    },
    true,
  );
}
