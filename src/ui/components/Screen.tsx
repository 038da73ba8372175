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
import { FLOATING_TEXT_SCALE } from "../typography";
import { ActionBar, type ActionBarProps } from "./ActionBar";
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
  /** Floats beside the main action. */
  secondAction?: ButtonProps;
  /** Pinned to the bottom of a form, which then makes room for the keyboard. */
  footer?: ActionBarProps;
  children: ReactNode;
}

export function Screen({
  title,
  exit,
  headerActions,
  mainAction,
  secondAction,
  footer,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  // A tab bar or a footer keeps clear of the home bar by itself.
  const bottom = exit && !footer ? insets.bottom : 0;
  const body = (
    <View style={styles.fill}>
      {children}
      <View style={styles.floating}>
        {(mainAction || secondAction) && (
          <View style={styles.actions}>
            {secondAction && <FloatingButton tone="tonal" {...secondAction} />}
            {mainAction && <FloatingButton {...mainAction} />}
          </View>
        )}
        <Toast />
      </View>
    </View>
  );
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottom }]}
    >
      <TitleBar title={title} exit={exit}>
        {headerActions}
      </TitleBar>
      {footer ? (
        <KeyboardAvoidingView
          behavior="padding"
          // The footer's room for the home bar may go under the keyboard.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          {body}
          <ActionBar {...footer} />
        </KeyboardAvoidingView>
      ) : (
        body
      )}
    </View>
  );
}

function FloatingButton(props: ButtonProps): ReactNode {
  return (
    <Button
      size="large"
      maxTextScale={FLOATING_TEXT_SCALE}
      {...props}
      style={styles.action}
    />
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
    bottom: 0,
    gap: spacing.md,
    padding: spacing.base,
    pointerEvents: "box-none",
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  action: {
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
