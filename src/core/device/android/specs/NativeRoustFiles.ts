import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Resolves to null if the content is longer than `maxBytes`. */
  readText(uri: string, maxBytes: number): Promise<string | null>;
  /** Replaces the one outgoing file in Roust's cache, and resolves to its URI. */
  stageText(text: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustFiles");
