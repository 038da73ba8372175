import type { KeyStroke } from "#/core/device/Display";

import type { Handset } from "../../test/phone/Handset";

const CLICKED_BY_SPACE =
  "[role=switch], [role=tab], [role=checkbox], [role=radio], [role=link]";

/** Makes the browser deliver keys and taps as Android does. */
export function connectInput(handset: Handset): void {
  connectKeys(handset);
  keepTouchesOnTheirViews();
}

function connectKeys({ display }: Handset): void {
  /** Returns whether the phone has dealt with the key. */
  function deliver(stroke: KeyStroke, focused: HTMLElement): boolean {
    const { key, action } = stroke;
    if (key === "Escape" && action !== "up") display.pressBack();
    if (focused.closest("#panel")) return false;
    if (display.strike(stroke)) return true;
    // Android clicks any control on Space, and only once for a held key.
    if (key === " " && focused.matches(CLICKED_BY_SPACE)) {
      if (action === "down") focused.click();
      return true;
    }
    return key === "Enter" && action === "repeat";
  }

  function onKey(event: KeyboardEvent): void {
    const pressed = event.repeat ? "repeat" : "down";
    const action = event.type === "keyup" ? "up" : pressed;
    if (deliver({ key: event.key, action }, event.target as HTMLElement)) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  addEventListener("keydown", onKey, true);
  addEventListener("keyup", onKey, true);
}

// A browser clicks whatever has appeared under a lifting finger. Android
// gives a touch only to the view that it began on.
function keepTouchesOnTheirViews(): void {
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
