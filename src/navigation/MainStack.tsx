import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { EditorScreen } from "#/features/alarms/screens/EditorScreen";
import { CodeScreen } from "#/features/codes/screens/CodeScreen";
import { AboutScreen } from "#/features/settings/screens/AboutScreen";
import { CreditsScreen } from "#/features/settings/screens/CreditsScreen";
import { DefaultChainScreen } from "#/features/settings/screens/DefaultChainScreen";
import { welcomeShowsAtom } from "#/features/welcome/atoms";
import { WelcomeScreen } from "#/features/welcome/screens/WelcomeScreen";
import { useBackButton } from "#/hooks/useBackButton";
import { LayerHost } from "#/ui/components/layers";
import { navigationTheme } from "#/ui/theme";

import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactNode {
  const navigation = useNavigationContainerRef();
  const welcomeShows = useAtomValue(welcomeShowsAtom);
  useBackButton(() => {
    if (!navigation.canGoBack()) return false;
    navigation.goBack();
    return true;
  });

  return (
    <LayerHost>
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {welcomeShows ? (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
          ) : (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Editor" component={EditorScreen} />
              <Stack.Screen name="Code" component={CodeScreen} />
              <Stack.Screen
                name="DefaultChain"
                component={DefaultChainScreen}
              />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen name="Credits" component={CreditsScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </LayerHost>
  );
}
