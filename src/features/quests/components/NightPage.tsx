import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DAYLIGHT } from "#/ui/sky/daylight";
import { SkyWash } from "#/ui/sky/SkyWash";
import { spacing } from "#/ui/tokens";

/** The night sky that a quest is set on, with its content clear of the system's bars. */
export function NightPage({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <SkyWash progress={DAYLIGHT.night} />
      <View style={[styles.content, { marginTop: top, marginBottom: bottom }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flex: 1, padding: spacing.base },
});
