import type { Cancel } from "../Device";

export function cancelOf(subscription: { remove(): void }): Cancel {
  return () => subscription.remove();
}
