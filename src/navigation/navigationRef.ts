import { createNavigationContainerRef } from "@react-navigation/native";

import type { StackRoutes } from "./routes";

/** For navigating from outside a screen. Not ready while only a ring has shown. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
