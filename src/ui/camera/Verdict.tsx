import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "#/ui/components/Button";
import { EmptyState } from "#/ui/components/EmptyState";
import { Icon, type IconName } from "#/ui/components/Icon";
import { type ColorName, colors, spacing } from "#/ui/tokens";

interface Props {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
  action: ButtonProps;
}

export function Verdict({ icon, color, action, ...words }: Props): ReactNode {
  return (
    <>
      <ScrollView
        accessibilityLiveRegion="polite"
        contentContainerStyle={styles.verdict}
      >
        <EmptyState
          picture={
            <View style={styles.disc}>
              <Icon name={icon} size={72} color={color} />
            </View>
          }
          {...words}
        />
      </ScrollView>
      <Button size="large" {...action} style={styles.action} />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, paddingHorizontal: spacing.sm },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.raised,
  },
  action: { marginHorizontal: spacing.lg, marginVertical: spacing.base },
});
