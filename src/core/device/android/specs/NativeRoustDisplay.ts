import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export interface Spec extends TurboModule {
  showOverLockScreen(on: boolean): void;
  setBrightness(level: number | null): void;
  heartbeat(): void;
  /** While it has any, `onKey` reports every key. */
  takeKeys(keys: string[]): void;
  readonly onKey: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustDisplay");
