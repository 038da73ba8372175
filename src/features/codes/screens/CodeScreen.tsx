import type { ReactNode } from "react";

export function CodeScreen(): ReactNode {
  return null;
}
