import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentProps, ReactNode } from "react";

import { t } from "#/core/i18n";
import { useLanguage } from "#/core/i18n/useLanguage";
import { AlarmsScreen } from "#/features/alarms/screens/AlarmsScreen";
import { CodesScreen } from "#/features/codes/screens/CodesScreen";
import { SettingsScreen } from "#/features/settings/screens/SettingsScreen";
import { useVoiceReplies } from "#/features/voice/useVoiceReplies";

import type { TabRoutes } from "./routes";
import { ScreenBoundary } from "./ScreenBoundary";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

const withBoundary: ComponentProps<typeof Tab.Navigator>["screenLayout"] = ({
  route,
  children,
}) => <ScreenBoundary name={route.name}>{children}</ScreenBoundary>;

export function Tabs(): ReactNode {
  useLanguage();
  useVoiceReplies();
  return (
    <Tab.Navigator
      tabBar={TabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={withBoundary}
    >
      <Tab.Screen
        name="Alarms"
        getComponent={() => AlarmsScreen}
        options={{ title: t("alarms.title") }}
      />
      <Tab.Screen
        name="Codes"
        getComponent={() => CodesScreen}
        options={{ title: t("codes.title") }}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={{ title: t("settings.title") }}
      />
    </Tab.Navigator>
  );
}
