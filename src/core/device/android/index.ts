import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { PermissionsAndroid } from "react-native";

import type { Device } from "../Device";
import { createAssistant } from "./assistant";
import { createAndroidCamera } from "./camera";
import { createClock } from "./clock";
import { createDisplay } from "./display";
import { createFeedback } from "./feedback";
import { createFiles } from "./files";
import { languages } from "./languages";
import { createLog } from "./log";
import { createMotion } from "./motion";
import { createPermissions } from "./permissions";
import { randomness } from "./randomness";
import { createScheduler } from "./scheduler";
import { createSharing } from "./sharing";
import { createSounds } from "./sounds";
import NativeRoustAssistant from "./specs/NativeRoustAssistant";
import NativeRoustClock from "./specs/NativeRoustClock";
import NativeRoustDetector from "./specs/NativeRoustDetector";
import NativeRoustDisplay from "./specs/NativeRoustDisplay";
import NativeRoustFeedback from "./specs/NativeRoustFeedback";
import NativeRoustFiles from "./specs/NativeRoustFiles";
import NativeRoustLog from "./specs/NativeRoustLog";
import NativeRoustMotion from "./specs/NativeRoustMotion";
import NativeRoustPermissions from "./specs/NativeRoustPermissions";
import NativeRoustPrinter from "./specs/NativeRoustPrinter";
import NativeRoustScheduler from "./specs/NativeRoustScheduler";
import NativeRoustSounds from "./specs/NativeRoustSounds";

export function createAndroidDevice(): Device {
  return {
    scheduler: createScheduler(NativeRoustScheduler),
    clock: createClock(NativeRoustClock),
    languages,
    storage: createAsyncStorage("roust"),
    permissions: createPermissions(NativeRoustPermissions, PermissionsAndroid),
    display: createDisplay(NativeRoustDisplay),
    feedback: createFeedback(NativeRoustFeedback),
    sounds: createSounds(NativeRoustSounds),
    motion: createMotion(NativeRoustMotion),
    camera: createAndroidCamera((name) => NativeRoustDetector.modelUrl(name)),
    sharing: createSharing(NativeRoustPrinter),
    files: createFiles(NativeRoustFiles),
    randomness,
    assistant: createAssistant(NativeRoustAssistant),
    log: createLog(NativeRoustLog),
  };
}
