import { useIsCompact } from "../../../hooks/useIsCompact";

/** The width of a quest's progress ring. */
export function useRingSize(): number {
  return useIsCompact() ? 216 : 300;
}
