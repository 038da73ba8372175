import { type ReactNode, useEffect, useRef } from "react";
import { type KeyEvent, StyleSheet, View } from "react-native";

import type { PadKey } from "./drill";

interface Props {
  onKey(key: PadKey): void;
  children: ReactNode;
}

/** Lets a keyboard's digits, Backspace and Enter work the pad inside it. */
export function HardwareKeys({ onKey, children }: Props): ReactNode {
  const area = useRef<View>(null);
  useEffect(() => area.current?.focus(), []);

  function onKeyDown(event: KeyEvent): void {
    const key = padKeyOf(event);
    if (key === null) return;
    event.preventDefault();
    area.current?.focus();
    if (!event.nativeEvent.repeat || key === "backspace") onKey(key);
  }

  return (
    <View ref={area} tabIndex={0} onKeyDown={onKeyDown} style={styles.area}>
      {children}
    </View>
  );
}

function padKeyOf(event: KeyEvent): PadKey | null {
  const { key } = event.nativeEvent;
  if (/^\d$/.test(key)) return Number(key);
  if (key === "Backspace") return "backspace";
  // On a key of the pad, Enter presses that key.
  return key === "Enter" && event.target === event.currentTarget
    ? "submit"
    : null;
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: "space-between",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
