import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";

import { EditorScreen } from "#/features/alarms/screens/EditorScreen";
import { CodeScreen } from "#/features/codes/screens/CodeScreen";
import { MorningsScreen } from "#/features/mornings/screens/MorningsScreen";
import { GuardSheet } from "#/features/ringing/components/GuardSheet";
import { AboutScreen } from "#/features/settings/screens/AboutScreen";
import { CreditsScreen } from "#/features/settings/screens/CreditsScreen";
import { DefaultChainScreen } from "#/features/settings/screens/DefaultChainScreen";
import { welcomeShowsAtom } from "#/features/welcome/atoms";
import { WelcomeScreen } from "#/features/welcome/screens/WelcomeScreen";
import { useBackButton } from "#/hooks/useBackButton";
import { LayerHost } from "#/ui/components/layers";
import { colors } from "#/ui/tokens";

import type { StackRoutes } from "./routes";
import { ScreenBoundary } from "./ScreenBoundary";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, ...colors, border: colors.track },
};

const withBoundary: ComponentProps<typeof Stack.Navigator>["screenLayout"] = ({
  route,
  navigation,
  children,
}) => {
  const isFirst = route.name === "Welcome" || route.name === "Tabs";
  return (
    <ScreenBoundary
      name={route.name}
      onBack={isFirst ? undefined : navigation.goBack}
    >
      {children}
    </ScreenBoundary>
  );
};

/** With `getComponent`, a screen's modules run only when it is first opened. */
export function MainStack(): ReactNode {
  const navigationRef = useNavigationContainerRef();
  const welcomeShows = useAtomValue(welcomeShowsAtom);
  useBackButton(() => {
    if (!navigationRef.canGoBack()) return false;
    navigationRef.goBack();
    return true;
  });

  return (
    <LayerHost>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={withBoundary}
        >
          {welcomeShows ? (
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
          ) : (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Editor" getComponent={() => EditorScreen} />
              <Stack.Screen
                name="Mornings"
                getComponent={() => MorningsScreen}
              />
              <Stack.Screen name="Code" getComponent={() => CodeScreen} />
              <Stack.Screen
                name="DefaultChain"
                getComponent={() => DefaultChainScreen}
              />
              <Stack.Screen name="About" getComponent={() => AboutScreen} />
              <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
      <GuardSheet />
    </LayerHost>
  );
}
