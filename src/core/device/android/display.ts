import { AppState, BackHandler } from "react-native";

import type { Display } from "../Display";
import { cancelOf } from "./cancelOf";
import type { Spec } from "./specs/NativeRoustDisplay";

export function createDisplay(native: Spec): Display {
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
    showOverLockScreen: (on) => native.showOverLockScreen(on),
    setBrightness: (level) => native.setBrightness(level),
  };
}
