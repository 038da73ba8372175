import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

type Sample = { g: number; atMs: number };

export interface Spec extends TurboModule {
  hasAccelerometer(): boolean;
  start(): void;
  stop(): void;
  readonly onSample: CodegenTypes.EventEmitter<Sample>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustMotion");
