import type { Cancel } from "../Cancel";

export function cancelOf(subscription: { remove(): void }): Cancel {
  return () => subscription.remove();
}
