import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useKeys } from "#/hooks/useKeys";

import type { PadKey } from "./drill";

const TYPING_KEYS = [..."0123456789", "Backspace"];
const MOVES_FOCUS = /^(Tab|Arrow)/;

interface Props {
  onKey(key: PadKey): void;
  children: ReactNode;
}

/** Lets a keyboard's digits, Backspace and Enter work the pad inside it. */
export function HardwareKeys({ onKey, children }: Props): ReactNode {
  // For someone who has moved to a button, Enter presses that button.
  const [isOnButton, setIsOnButton] = useState(false);
  const taken = isOnButton ? TYPING_KEYS : [...TYPING_KEYS, "Enter"];

  useKeys(taken, ({ key, action }) => {
    if (MOVES_FOCUS.test(key)) setIsOnButton(true);
    if (!taken.includes(key) || action === "up") return;
    setIsOnButton(false);
    if (action === "down" || key === "Backspace") onKey(padKeyOf(key));
  });

  return <View style={styles.area}>{children}</View>;
}

function padKeyOf(key: string): PadKey {
  if (key === "Enter") return "submit";
  return key === "Backspace" ? "backspace" : Number(key);
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: "space-between" },
});
