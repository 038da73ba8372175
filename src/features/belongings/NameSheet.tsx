import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "#/ui/components/Button";
import { DiscardQuestion } from "#/ui/components/DiscardQuestion";
import type { IconName } from "#/ui/components/Icon";
import { Sheet } from "#/ui/components/Sheet";
import { Text } from "#/ui/components/Text";
import { TextField } from "#/ui/components/TextField";
import { spacing } from "#/ui/tokens";

import { MAX_NAME_LENGTH, type Named, nameFault, tidyName } from "./names";

interface FormProps {
  action: string;
  icon: IconName;
  words: Record<"advice" | "hint" | "empty" | "taken", string>;
  current?: string;
  /** The names in use. The current one may be among them. */
  others: Named[];
  /** Gets a valid name. Rejects if the write fails, which keeps the form open. */
  onSubmit(name: string): Promise<void>;
}

interface Props extends FormProps {
  title: string;
  onClose(): void;
}

export function NameSheet({ title, onClose, ...form }: Props): ReactNode {
  const [hasChanges, setHasChanges] = useState(false);
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Sheet
        title={title}
        onClose={hasChanges ? () => setAsking(true) : onClose}
      >
        <NameForm {...form} onEdit={setHasChanges} />
      </Sheet>
      {asking && (
        <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />
      )}
    </>
  );
}

function NameForm({
  action,
  icon,
  words,
  current = "",
  others,
  onEdit,
  onSubmit,
}: FormProps & { onEdit(hasChanges: boolean): void }): ReactNode {
  const { t } = useTranslation();
  // Kept inside the sheet: text that crosses a portal arrives a render late,
  // which makes Android's cursor jump.
  const [typed, setTyped] = useState(current);
  const [error, setError] = useState<string>();
  const isSaving = useRef(false);

  function type(text: string): void {
    setTyped(text);
    setError(undefined);
    onEdit(tidyName(text) !== current);
  }

  async function submit(): Promise<void> {
    if (isSaving.current) return;
    const name = tidyName(typed);
    const fault = nameFault(
      name,
      others.filter((other) => other.name !== current),
    );
    const tooLong = t("belongings.name.tooLong", { count: MAX_NAME_LENGTH });
    setError(fault && { ...words, tooLong }[fault]);
    if (fault) return;

    isSaving.current = true;
    await onSubmit(name).catch(() => setError(t("common.notSavedToast")));
    isSaving.current = false;
  }

  return (
    <View style={styles.form}>
      <Text color="muted">{words.advice}</Text>
      <TextField
        autoFocus
        icon={icon}
        label={t("belongings.name.label")}
        placeholder={words.hint}
        value={typed}
        limit={MAX_NAME_LENGTH}
        error={error}
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <Button size="large" label={action} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.base, paddingHorizontal: spacing.base },
});
