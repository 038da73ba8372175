import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { PermissionsAndroid } from "react-native";

import type { Device } from "../Device";
import { createAndroidCamera } from "./camera";
import { createClock } from "./clock";
import { createDisplay } from "./display";
import { createFeedback } from "./feedback";
import { createMotion } from "./motion";
import { createPermissions } from "./permissions";
import { randomness } from "./randomness";
import { createScheduler } from "./scheduler";
import { createSharing } from "./sharing";
import { createSounds } from "./sounds";
import NativeRoustClock from "./specs/NativeRoustClock";
import NativeRoustDetector from "./specs/NativeRoustDetector";
import NativeRoustDisplay from "./specs/NativeRoustDisplay";
import NativeRoustFeedback from "./specs/NativeRoustFeedback";
import NativeRoustMotion from "./specs/NativeRoustMotion";
import NativeRoustPermissions from "./specs/NativeRoustPermissions";
import NativeRoustPrinter from "./specs/NativeRoustPrinter";
import NativeRoustScheduler from "./specs/NativeRoustScheduler";
import NativeRoustSounds from "./specs/NativeRoustSounds";

export function createAndroidDevice(): Device {
  return {
    scheduler: createScheduler(NativeRoustScheduler),
    clock: createClock(NativeRoustClock),
    storage: createAsyncStorage("roust"),
    permissions: createPermissions(NativeRoustPermissions, PermissionsAndroid),
    display: createDisplay(NativeRoustDisplay),
    feedback: createFeedback(NativeRoustFeedback),
    sounds: createSounds(NativeRoustSounds),
    motion: createMotion(NativeRoustMotion),
    camera: createAndroidCamera(() => NativeRoustDetector.modelUrl()),
    sharing: createSharing(NativeRoustPrinter),
    randomness,
    // React Native sends warnings to logcat, in a release too.
    log: { error: (what, cause) => console.warn(`Roust: ${what}`, cause) },
  };
}
