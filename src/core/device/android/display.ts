import { AppState, BackHandler } from "react-native";

import type { Display } from "../Display";
import { cancelOf } from "./cancelOf";
import type { Spec } from "./specs/NativeRoustDisplay";

export function createDisplay(native: Spec): Display {
  return {
    onVisibilityChange: (listener) =>
      cancelOf(
        AppState.addEventListener("change", (state) =>
          listener(state === "active"),
        ),
      ),
    onBack: (listener) =>
      cancelOf(BackHandler.addEventListener("hardwareBackPress", listener)),
    showOverLockScreen: (on) => native.showOverLockScreen(on),
    setBrightness: (level) => native.setBrightness(level),
  };
}
