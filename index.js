import { use } from "react";
import { AppRegistry, StatusBar } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { App } from "#/app/App";
import { startRoust } from "#/app/startRoust";
import { createAndroidDevice } from "#/core/device/android";

import { name } from "./app.json";

// At once, not on first render: an alarm may start JavaScript with no screen.
const starting = startRoust(createAndroidDevice());

function Phone() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <App store={use(starting)} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(name, () => Phone);
