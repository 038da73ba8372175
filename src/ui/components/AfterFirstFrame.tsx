import { type ReactNode, startTransition, useEffect, useState } from "react";

/**
 * Lets a screen open without waiting for these children, which arrive while it
 * slides in. One inside another comes a step later still. Keep their room, or
 * whatever lies below them will jump.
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
