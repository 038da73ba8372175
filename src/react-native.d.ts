import type { NativeSyntheticEvent } from "react-native";

// View props that work at run time but are missing from React Native's types.
declare module "react-native" {
  type KeyEvent = NativeSyntheticEvent<{ key: string; repeat?: boolean }>;

  interface ViewProps {
    onKeyDown?: (event: KeyEvent) => void;
    onKeyUp?: (event: KeyEvent) => void;
    /** No `pointerType` means a keyboard or an accessibility service. */
    onClick?: (event: NativeSyntheticEvent<{ pointerType?: string }>) => void;
    /** Keeps keyboard focus out. */
    inert?: boolean;
  }
}
