import { useAtomValue } from "jotai";

import { deviceAtom } from "#/atoms/device";
import type { Device } from "#/core/device/Device";

export function useDevice(): Device {
  return useAtomValue(deviceAtom);
}
