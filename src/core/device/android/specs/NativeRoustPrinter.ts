import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Resolves once the system's print dialog is open. */
  print(jobName: string, pngBase64: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustPrinter");
