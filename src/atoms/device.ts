import type { Device } from "#/core/device/Device";

import { injected } from "./injected";

export const deviceAtom = injected<Device>("The device");
