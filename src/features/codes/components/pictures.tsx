import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "#/hooks/useIsCompact";
import { Icon, type IconName } from "#/ui/components/Icon";
import { DAYLIGHT } from "#/ui/sky/daylight";
import { SkyWash } from "#/ui/sky/SkyWash";
import { colors, spacing } from "#/ui/tokens";

export function TapedCode(): ReactNode {
  return (
    <AgainstDawn>
      <View style={styles.paper}>
        <Icon name="qrcode" size={76} color="background" />
        <View style={styles.tape} />
      </View>
    </AgainstDawn>
  );
}

export function LabelledBottle({ label }: { label: IconName }): ReactNode {
  return (
    <AgainstDawn>
      <View style={styles.cap} />
      <View style={styles.bottle}>
        <View style={styles.label}>
          <Icon name={label} size={44} color="background" />
        </View>
      </View>
    </AgainstDawn>
  );
}

/** Fills an empty state's window, which is smaller on a short phone. */
function AgainstDawn({ children }: { children: ReactNode }): ReactNode {
  const transform = [
    { rotate: "-6deg" },
    { scale: useIsCompact() ? 2 / 3 : 1 },
  ];
  return (
    <View aria-hidden style={styles.picture}>
      <SkyWash progress={DAYLIGHT.early} />
      <View style={[styles.subject, { transform }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: "center", justifyContent: "center" },
  subject: { alignItems: "center" },
  paper: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.text,
  },
  tape: {
    position: "absolute",
    top: -7,
    width: 38,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  cap: {
    width: 32,
    height: 20,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.primary,
  },
  bottle: {
    padding: spacing.sm,
    paddingTop: 36,
    paddingBottom: 22,
    borderRadius: spacing.md,
    borderTopLeftRadius: 26,
    borderTopRightRadius: 26,
    backgroundColor: colors.secondary,
  },
  label: {
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.text,
  },
});
