import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  pickTone(): Promise<{ uri: string; name: string } | null>;
  /** A refused sound rejects, with the reason as the error's `code`. */
  keep(
    uri: string,
    maxBytes: number,
  ): Promise<{ id: string; durationMs: number }>;
  remove(id: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustSounds");
