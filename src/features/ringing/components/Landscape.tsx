import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsCompact } from "#/hooks/useIsCompact";
import { Sky } from "#/ui/sky/Sky";
import { spacing } from "#/ui/tokens";

interface Props {
  daylight: number;
  sunSize?: number;
  /** How many suns of height the words leave free above the horizon. */
  sunRoom?: number;
  inSky: ReactNode;
  onGround?: ReactNode;
  /** Lies over the sun for a moment, clear of the clock and the footer. */
  notice?: ReactNode;
  /** Stays in reach at the bottom, while the rest scrolls if it must. */
  footer: ReactNode;
}

/** The layout of the ringing flow's full-screen skies. */
export function Landscape({
  daylight,
  sunSize = 184,
  sunRoom = 0.9,
  inSky,
  onGround,
  notice,
  footer,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const sun = useIsCompact() ? sunSize / 2 : sunSize;
  return (
    <View style={styles.screen}>
      <View style={styles.screen}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.grow}>
          <View style={styles.grow}>
            <Sky progress={daylight} sunSize={sun} />
            <View
              style={[
                styles.words,
                { marginTop: top, marginBottom: sun * sunRoom },
              ]}
            >
              {inSky}
            </View>
          </View>
          <View style={styles.ground}>{onGround}</View>
        </ScrollView>
        <View style={styles.notice}>{notice}</View>
      </View>
      <View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grow: { flexGrow: 1 },
  words: { flexGrow: 1, justifyContent: "center", padding: spacing.base },
  ground: { minHeight: spacing.xl },
  notice: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    pointerEvents: "none",
  },
  footer: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.base,
  },
});
