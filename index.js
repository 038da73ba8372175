import { use } from "react";
import { AppRegistry, StatusBar } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { name } from "./app.json";
import { App } from "./src/app/App";
import { startRoust } from "./src/app/startRoust";
import { createAndroidDevice } from "./src/core/device/android";

// At once, not on first render: an alarm may start JavaScript with no screen.
const starting = startRoust(createAndroidDevice());

function Phone() {
  return (
    <SafeAreaProvider>
      <StatusBar barStyle="light-content" />
      <App store={use(starting)} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(name, () => Phone);
