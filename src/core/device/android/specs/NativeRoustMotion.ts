import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

type Sample = { g: number; x: number; y: number; z: number; atMs: number };

export interface Spec extends TurboModule {
  hasAccelerometer(): boolean;
  start(): void;
  stop(): void;
  readonly onSample: CodegenTypes.EventEmitter<Sample>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustMotion");
