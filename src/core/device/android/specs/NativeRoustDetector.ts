import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** A `file://` URL of the object detector, copied out of the APK. */
  modelUrl(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustDetector");
