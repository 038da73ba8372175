import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** A `file://` URL of the model of this file name, copied out of the APK. */
  modelUrl(name: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustDetector");
