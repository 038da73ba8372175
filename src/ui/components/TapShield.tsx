import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useDelay } from "#/hooks/useDelay";

const DOUBLE_TAP_MS = 300;

/** Takes the second tap of a double tap, which would press something unseen. */
export function TapShield(): ReactNode {
  const [isUp, setIsUp] = useState(true);
  useDelay(DOUBLE_TAP_MS, () => setIsUp(false));
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
