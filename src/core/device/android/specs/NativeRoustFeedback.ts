import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  haptic(kind: string): void;
  startAudition(soundId: string, volume: number): void;
  stopAudition(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustFeedback");
