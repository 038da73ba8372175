import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radius, spacing } from "../tokens";
import { Appear } from "./Appear";
import { useGuardedPress } from "./DoubleTapGuard";
import { IconButton } from "./IconButton";
import { useLayer } from "./layers";
import { Text } from "./Text";
import { LayerToast } from "./Toast";

interface Props {
  title: string;
  onClose(): void;
  /** Edge to edge, and outside the navigator: pass callbacks in. */
  children: ReactNode;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  scrollRef,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dialog = useLayer(title, onClose);

  return (
    <Portal>
      <Appear rise={0} style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={useGuardedPress(onClose)}
          style={styles.fill}
        />
      </Appear>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + spacing.base }]}
      >
        {!dialog.inert && <LayerToast style={styles.toast} />}
        <Appear
          rise={64}
          {...dialog}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && styles.last]}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Appear>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  toast: { marginHorizontal: spacing.base, marginBottom: spacing.sm },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  title: { flex: 1, minWidth: 0 },
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  last: { paddingBottom: spacing.base },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.base,
  },
});
