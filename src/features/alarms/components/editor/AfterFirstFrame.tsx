import { type ReactNode, startTransition, useEffect, useState } from "react";

/**
 * Lets a screen open without waiting for these children, which arrive while it
 * slides in. Keep their room, or whatever lies below them will jump. One inside
 * another comes a step later, which `useDeferredValue` would not do.
 */
export function AfterFirstFrame({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return isDue && children;
}
