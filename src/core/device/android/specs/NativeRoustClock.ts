import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export interface Spec extends TurboModule {
  monotonic(): number;
  offsetAt(atMillis: number): number;
  uses24Hours(): boolean;
  firstWeekday(): number;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustClock");
