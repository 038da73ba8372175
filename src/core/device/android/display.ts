import { AppState, BackHandler } from "react-native";

import type { Display, KeyStroke } from "../Display";
import { cancelOf } from "./cancelOf";
import type { Spec } from "./specs/NativeRoustDisplay";

export function createDisplay(native: Spec): Display {
  let claims: { taken: string[] }[] = [];

  function setClaims(next: typeof claims): void {
    claims = next;
    native.takeKeys(claims.at(-1)?.taken ?? []);
  }

  return {
    onVisibilityChange(listener) {
      // The notification shade takes the focus, but leaves the app active.
      const subscriptions = (["change", "focus"] as const).map((event) =>
        AppState.addEventListener(event, () =>
          listener(AppState.currentState === "active"),
        ),
      );
      return () => subscriptions.forEach((each) => each.remove());
    },
    onBack: (listener) =>
      cancelOf(BackHandler.addEventListener("hardwareBackPress", listener)),
    onKey(taken, listener) {
      const claim = { taken };
      const subscription = native.onKey((stroke) => {
        if (claim === claims.at(-1)) listener(stroke as KeyStroke);
      });
      setClaims([...claims, claim]);
      return () => {
        subscription.remove();
        setClaims(claims.filter((other) => other !== claim));
      };
    },
    showOverLockScreen: (on) => native.showOverLockScreen(on),
    setBrightness: (level) => native.setBrightness(level),
    heartbeat: () => native.heartbeat(),
  };
}
