import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { skyColors } from "../tokens";
import { colorAt } from "./daylight";
import { gradient } from "./gradient";

/** The sky's gradient alone, filling its parent. */
export function SkyWash({ progress }: { progress: number }): ReactNode {
  const band = (name: keyof typeof skyColors): string =>
    colorAt(progress, skyColors[name]);
  const wash = gradient(
    `linear-gradient(${band("top")}, ${band("middle")} 60%, ${band("horizon")})`,
  );
  return <View aria-hidden style={[StyleSheet.absoluteFill, wash]} />;
}
