import { useStore } from "jotai";

import { deviceAtom } from "#/atoms/device";
import type { Device } from "#/core/device/Device";

/** The device never changes, so nothing subscribes to it. */
export function useDevice(): Device {
  return useStore().get(deviceAtom);
}
