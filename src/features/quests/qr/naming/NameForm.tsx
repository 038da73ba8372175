import { useAtomValue } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import { MAX_CODE_NAME_LENGTH } from "#/models/QrCode";
import { Button } from "#/ui/components/Button";
import { Text } from "#/ui/components/Text";
import { TextField } from "#/ui/components/TextField";
import { spacing } from "#/ui/tokens";

import { nameError, tidyName } from "./codeName";

export interface NameFormProps {
  action: string;
  current?: string;
  onEdit(hasChanges: boolean): void;
  /** Gets a valid name. Rejects if the write fails, which keeps the form open. */
  onSubmit(name: string): Promise<void>;
}

export function NameForm({
  action,
  current = "",
  onEdit,
  onSubmit,
}: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const codes = useAtomValue(savedCodesAtom);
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
    const others = codes.filter((code) => code.name !== current);
    const refusal = nameError(name, others);
    setError(refusal);
    if (refusal) return;

    isSaving.current = true;
    await onSubmit(name).catch(() => setError(t("common.notSavedToast")));
    isSaving.current = false;
  }

  return (
    <View style={styles.form}>
      <Text color="muted">{t("qr.field.advice")}</Text>
      <TextField
        autoFocus
        icon="map-marker-outline"
        label={t("qr.field.label")}
        placeholder={t("qr.field.hint")}
        value={typed}
        limit={MAX_CODE_NAME_LENGTH}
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
