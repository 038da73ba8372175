import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { colors, radius, spacing } from "#/ui/tokens";

import type { TabRoutes } from "./routes";

const ICONS: Record<keyof TabRoutes, IconName> = {
  Alarms: "alarm",
  Codes: "qrcode",
  Settings: "cog-outline",
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabRoutes}
          title={descriptors[key]?.options.title}
          isOpen={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
  name: keyof TabRoutes;
  title: string | undefined;
  isOpen: boolean;
}

const Tab = memo(({ name, title, isOpen, navigation }: TabProps): ReactNode => {
  const ink = isOpen ? "text" : "muted";
  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.pill, isOpen && styles.pillOpen]}>
        <Icon name={ICONS[name]} color={ink} />
      </View>
      <Text variant="label" color={ink} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    // Cards of the same colour scroll under it.
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.medium,
  },
  pill: {
    width: 64,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.medium,
  },
  pillOpen: { backgroundColor: colors.secondaryContainer },
});
