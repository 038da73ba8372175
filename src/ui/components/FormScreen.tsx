import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { toastAtom } from "#/atoms/toast";
import type { LeaveGuard } from "#/hooks/useLeaveGuard";

import { spacing } from "../tokens";
import { Button } from "./Button";
import { DiscardQuestion } from "./DiscardQuestion";
import { Notice } from "./Notice";
import { Screen } from "./Screen";

interface Props {
  title: string;
  guard: LeaveGuard;
  /** Resolves to false if the form is not valid. Rejects if the write fails. */
  onSave(): Promise<boolean>;
  children: ReactNode;
}

/** A screen with a draft, which neither a failed write nor a slip can lose. */
export function FormScreen({
  title,
  guard,
  onSave,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [writeFailed, setWriteFailed] = useState(false);
  const setToast = useSetAtom(toastAtom);

  function leave(): void {
    // A complaint about the draft goes with it. An Undo is still worth having.
    setToast((toast) => (toast?.action ? toast : null));
    guard.leave();
  }

  async function save(): Promise<void> {
    // It would hide a complaint at the bottom of the screen.
    Keyboard.dismiss();
    try {
      if (await onSave()) leave();
    } catch {
      setWriteFailed(true);
    }
  }

  return (
    <Screen
      title={title}
      exit={{ kind: "close", onPress: navigation.goBack }}
      headerActions={
        <Button label={t("common.save")} onPress={save} style={styles.save} />
      }
    >
      {writeFailed && (
        <View style={styles.failure}>
          <Notice
            tone="danger"
            icon="alert-outline"
            title={t("common.notSaved")}
            detail={t("common.notSavedAdvice")}
          />
        </View>
      )}
      {children}
      {guard.asking && (
        <DiscardQuestion onDiscard={leave} onKeep={guard.stay} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { minWidth: 92 },
  failure: { marginHorizontal: spacing.base, marginBottom: spacing.md },
});
