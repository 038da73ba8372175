import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "#/hooks/useIsCompact";
import { Icon } from "#/ui/components/Icon";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { SkyWash } from "#/ui/sky/SkyWash";
import { colors, spacing } from "#/ui/tokens";

/** A printout taped up against the dawn, filling its parent. */
export function TapedCode(): ReactNode {
  const size = useIsCompact() ? 48 : 76;
  return (
    <View aria-hidden style={styles.picture}>
      <SkyWash progress={DAYLIGHT.early} />
      <View style={styles.paper}>
        <Icon name="qrcode" size={size} color="background" />
        <View style={[styles.tape, { width: size / 2 }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: "center", justifyContent: "center" },
  paper: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.text,
    transform: [{ rotate: "-6deg" }],
  },
  tape: {
    position: "absolute",
    top: -7,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
});
