import type { Camera } from "#/core/device/Camera";

import { onDemand } from "./onDemand";

/** `modelUrl` gives the detector's file:// address. */
export function createAndroidCamera(modelUrl: () => Promise<string>): Camera {
  return {
    CodeScanner: onDemand(async () => {
      const { CodeScanner } = await import("./CodeScanner");
      return CodeScanner;
    }),
    ObjectLabeller: onDemand(async () => {
      const { objectLabellerOver } = await import("./ObjectLabeller");
      return objectLabellerOver(modelUrl);
    }),
  };
}
