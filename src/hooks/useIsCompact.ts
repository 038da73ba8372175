import { useSafeAreaFrame } from "react-native-safe-area-context";

/** On a short phone, screens that must not scroll use their tighter sizes. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < 700;
}
