import { clamp } from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";

/** The width of a quest's progress ring, which leaves a short phone room for words. */
export function useRingSize(): number {
  return clamp(Math.round(useSafeAreaFrame().height * 0.42 - 54), 184, 300);
}
