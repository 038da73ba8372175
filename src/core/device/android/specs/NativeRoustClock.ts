import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  monotonic(): number;
  offsetAt(atMillis: number): number;
  uses24Hours(): boolean;
  firstWeekday(): number;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustClock");
