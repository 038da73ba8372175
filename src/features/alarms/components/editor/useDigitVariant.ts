import { useSafeAreaFrame } from "react-native-safe-area-context";

import type { TextVariant } from "#/ui/typography";

/** The largest type in which the hour and minute fit beside AM and PM. */
export function useDigitVariant(): TextVariant {
  return useSafeAreaFrame().width < 360 ? "figure" : "huge";
}
