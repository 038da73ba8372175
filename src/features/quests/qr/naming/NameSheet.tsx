import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../../../core/i18n";
import { MAX_CODE_NAME_LENGTH } from "../../../../models/QrCode";
import { Button } from "../../../../ui/components/Button";
import { DiscardQuestion } from "../../../../ui/components/DiscardQuestion";
import { Sheet } from "../../../../ui/components/Sheet";
import { Text } from "../../../../ui/components/Text";
import { TextField } from "../../../../ui/components/TextField";
import { spacing } from "../../../../ui/tokens";
import { useNameForm } from "./useNameForm";

interface Props {
  title: string;
  action: string;
  current?: string;
  /** Gets a valid name. Rejects if the write fails, which keeps the sheet open. */
  onSubmit(name: string): Promise<void>;
  onClose(): void;
}

export function NameSheet({
  title,
  action,
  current = "",
  onSubmit,
  onClose,
}: Props): ReactNode {
  const form = useNameForm(current, onSubmit);
  const [asking, setAsking] = useState(false);

  if (asking) {
    return (
      <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={form.hasChanges ? () => setAsking(true) : onClose}
    >
      <View style={styles.form}>
        <Text color="muted">{t("qr.field.advice")}</Text>
        <TextField
          autoFocus
          selectTextOnFocus
          icon="map-marker-outline"
          label={t("qr.field.label")}
          placeholder={t("qr.field.hint")}
          value={form.typed}
          limit={MAX_CODE_NAME_LENGTH}
          error={form.error}
          submitBehavior="submit"
          onChangeText={form.type}
          onSubmitEditing={form.submit}
        />
        <Button size="large" label={action} onPress={form.submit} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.base, paddingHorizontal: spacing.base },
});
