import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { toastAtom } from "#/atoms/toast";
import { GuardedRing } from "#/core/scheduling/guard";
import type { LeaveGuard } from "#/hooks/useLeaveGuard";

import { spacing } from "../tokens";
import { DiscardQuestion } from "./DiscardQuestion";
import { Notice } from "./Notice";
import { Screen } from "./Screen";

interface Props {
  title: string;
  headerActions?: ReactNode;
  /** Stands beside Save, over its detail. */
  summary?: ReactNode;
  detail?: ReactNode;
  guard: LeaveGuard;
  /** Resolves to false if the form is not valid. Rejects if the write fails. */
  onSave(): Promise<boolean>;
  children: ReactNode;
}

/** A screen with a draft, which neither a failed write nor a slip can lose. */
export function FormScreen({
  title,
  headerActions,
  summary,
  detail,
  guard,
  onSave,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [writeFailed, setWriteFailed] = useState(false);
  const setToast = useSetAtom(toastAtom);

  // A toast that offers Undo stays.
  const clearToast = useCallback(
    () => setToast((toast) => (toast?.action ? toast : null)),
    [setToast],
  );
  // News of the last save would read as if it were about this draft.
  useEffect(clearToast, [clearToast]);

  function discard(): void {
    clearToast();
    guard.leave();
  }

  async function save(): Promise<void> {
    // The keyboard would hide an error at the bottom of the screen.
    Keyboard.dismiss();
    clearToast();
    try {
      if (await onSave()) guard.leave();
    } catch (error) {
      // "No backing out" explains itself.
      setWriteFailed(!(error instanceof GuardedRing));
    }
  }

  return (
    <Screen
      title={title}
      exit={{ kind: "close", onPress: navigation.goBack }}
      headerActions={headerActions}
      footer={{
        summary,
        detail,
        action: { label: t("common.save"), onPress: save },
      }}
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
      <AskBeforeLeaving guard={guard} onDiscard={discard} />
    </Screen>
  );
}

/** Apart from the form, since the navigator redraws whatever holds it back. */
function AskBeforeLeaving({
  guard,
  onDiscard,
}: {
  guard: LeaveGuard;
  onDiscard(): void;
}): ReactNode {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  usePreventRemove(guard.hasChanges, ({ data }) => {
    if (guard.isLeaving()) navigation.dispatch(data.action);
    setAsking(!guard.isLeaving());
  });
  return (
    isAsking && (
      <DiscardQuestion onDiscard={onDiscard} onKeep={() => setAsking(false)} />
    )
  );
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: spacing.base, marginBottom: spacing.md },
});
