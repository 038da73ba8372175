import type { ReactNode } from "react";
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { useIsFramed } from "./useIsFramed";

const NO_BARS = { top: 0, right: 0, bottom: 0, left: 0 };
const SYSTEM_BARS = { ...NO_BARS, top: 32, bottom: 16 };

interface Props {
  screen: HTMLElement;
  children: ReactNode;
}

/** Tells the app about the frame's status bar and home bar. */
export function PhoneSafeArea({ screen, children }: Props): ReactNode {
  const insets = useIsFramed() ? SYSTEM_BARS : NO_BARS;
  const frame = {
    x: 0,
    y: 0,
    width: screen.offsetWidth,
    height: screen.offsetHeight,
  };
  return (
    <SafeAreaProvider initialMetrics={{ frame, insets }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
