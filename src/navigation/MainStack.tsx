import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { EditorScreen } from "../features/alarms/screens/EditorScreen";
import { CodeScreen } from "../features/codes/screens/CodeScreen";
import { useBackButton } from "../hooks/useBackButton";
import { LayerHost } from "../ui/components/layers";
import { navigationTheme } from "../ui/theme";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactNode {
  const navigation = useNavigationContainerRef();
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
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </LayerHost>
  );
}
