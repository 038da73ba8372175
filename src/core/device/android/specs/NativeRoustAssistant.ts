import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export interface Spec extends TurboModule {
  waiting(): CodegenTypes.UnsafeObject[];
  /** Returns whether it was waiting. `waiting` could overtake a void method. */
  settle(id: string): boolean;
  readonly onRequest: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustAssistant");
