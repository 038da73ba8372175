import type { ReactNode, Ref } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radius, spacing } from "../tokens";
import { Button, type ButtonProps } from "./Button";
import { type Exit, TitleBar } from "./TitleBar";
import { Toast } from "./Toast";

/** The bottom padding that lets a list scroll clear of the main action. */
export const MAIN_ACTION_CLEARANCE = 96;

interface Props {
  title: string;
  /** How to leave a screen that covers the tabs. A tab has none. */
  exit?: Exit;
  headerActions?: ReactNode;
  /** Floats at the bottom right. */
  mainAction?: ButtonProps;
  children: ReactNode;
}

export function Screen({
  title,
  exit,
  headerActions,
  mainAction,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // Under a tab, the tab bar is what keeps clear of the home bar.
  const bottom = exit ? insets.bottom : 0;
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottom }]}
    >
      <TitleBar title={title} exit={exit}>
        {headerActions}
      </TitleBar>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
      <View style={[styles.floating, { bottom }]}>
        {mainAction && (
          <Button size="large" {...mainAction} style={styles.mainAction} />
        )}
        <Toast />
      </View>
    </View>
  );
}

/** A screen's scrolling column of cards. */
export function CardColumn(
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.column, props.contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  floating: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "flex-end",
    gap: spacing.md,
    padding: spacing.base,
    pointerEvents: "box-none",
  },
  mainAction: {
    paddingHorizontal: 20,
    borderRadius: radius.medium,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  column: {
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.lg,
  },
});
