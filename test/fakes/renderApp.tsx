import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "../../src/app/App";

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

/** Shows a started FakePhone's screens, on React Native's own components. */
export function renderApp(phone) {
  return render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App store={phone.store} />
    </SafeAreaProvider>,
  );
}
