import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  error(message: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustLog");
