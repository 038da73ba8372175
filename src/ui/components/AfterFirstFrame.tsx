import { type ReactNode, useDeferredValue } from "react";

/**
 * Lets a screen open without waiting for these children, which arrive while it
 * slides in. Keep their room, or whatever lies below them will jump.
 */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) && children;
}
