import type { EventSubscription } from "react-native";

import type { Motion } from "../Motion";
import type { Spec } from "./specs/NativeRoustMotion";

export function createMotion(native: Spec): Motion {
  const subscriptions = new Set<EventSubscription>();

  return {
    hasAccelerometer: () => native.hasAccelerometer(),
    onSample(listener) {
      const subscription = native.onSample(listener);
      if (subscriptions.size === 0) native.start();
      subscriptions.add(subscription);
      return () => {
        if (!subscriptions.delete(subscription)) return;
        subscription.remove();
        if (subscriptions.size === 0) native.stop();
      };
    },
  };
}
