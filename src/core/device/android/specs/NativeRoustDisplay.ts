import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  showOverLockScreen(on: boolean): void;
  setBrightness(level: number | null): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustDisplay");
