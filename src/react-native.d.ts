import type { NativeSyntheticEvent } from "react-native";

// View props that work at run time but are missing from React Native's types.
declare module "react-native" {
  interface ViewProps {
    /** No `pointerType` means a keyboard or an accessibility service. */
    onClick?: (event: NativeSyntheticEvent<{ pointerType?: string }>) => void;
    /** Keeps a browser's focus out. On Android, `aria-hidden` does: see `Keyboard.kt`. */
    inert?: boolean;
  }
}

// Globals that its types leave out too.
declare global {
  function requestIdleCallback(callback: () => void): number;
  function cancelIdleCallback(task: number): void;
}
