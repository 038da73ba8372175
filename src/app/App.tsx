// Metro runs a module only once it is used, and `useTranslation` needs this one.
import "#/core/i18n";

import { Provider } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";

import type { Store } from "#/atoms/device";
import { Root } from "#/navigation/Root";
import { DoubleTapGuard } from "#/ui/components/DoubleTapGuard";
import { TextScale } from "#/ui/components/Text";
import { paperTheme } from "#/ui/theme";
import { colors } from "#/ui/tokens";

/** Takes the store from `startRoust`. The entry point provides the safe area. */
export function App({ store }: { store: Store }): ReactNode {
  return (
    <Provider store={store}>
      <ThemeProvider theme={paperTheme}>
        <GestureHandlerRootView style={styles.app}>
          <DoubleTapGuard>
            <TextScale>
              <Root />
            </TextScale>
          </DoubleTapGuard>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.background },
});
