import type { ReactNode } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "#/ui/components/Button";
import { EmptyState } from "#/ui/components/EmptyState";
import { Icon } from "#/ui/components/Icon";
import { TitleBar } from "#/ui/components/TitleBar";
import { colors, spacing } from "#/ui/tokens";

/** Uses neither the navigator nor stored data, since either may be what failed. */
export function ErrorScreen({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { resetBoundary } = useErrorBoundary();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <TitleBar
        title={t("common.appName")}
        exit={onBack && { kind: "back", onPress: onBack }}
      />
      <ScrollView contentContainerStyle={styles.grown}>
        <View
          role="alert"
          aria-live="assertive"
          collapsable={false}
          style={styles.grown}
        >
          <EmptyState
            picture={
              <View style={styles.picture}>
                <Icon name="weather-cloudy-alert" size={72} color="secondary" />
              </View>
            }
            title={t("errors.title")}
            detail={t("errors.detail")}
          />
        </View>
      </ScrollView>
      <Button
        size="large"
        icon="refresh"
        label={t("errors.retry")}
        onPress={resetBoundary}
        style={styles.retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  grown: { flexGrow: 1 },
  retry: { margin: spacing.base },
  picture: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.raised,
  },
});
