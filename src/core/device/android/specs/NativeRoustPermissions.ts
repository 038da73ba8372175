import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  granted(): {
    notifications: boolean;
    fullScreen: boolean;
    camera: boolean;
    returnAfterHome: boolean;
    battery: boolean;
    background: boolean;
    whileUnused: boolean;
    doNotDisturb: boolean;
  };
  openSettings(permission: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RoustPermissions");
