import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { QrCode } from "#/models/QrCode";
import { Button } from "#/ui/components/Button";
import { EmptyState } from "#/ui/components/EmptyState";
import { spacing } from "#/ui/tokens";

import { codeIcon } from "../services/codeLook";
import { CodeTrial } from "./CodeTrial";
import { LabelledBottle } from "./pictures";

/** A scanned code's page. Its payload could be a link or a password, so it never shows. */
export function NothingToPrint({ code }: { code: QrCode }): ReactNode {
  const { t } = useTranslation();
  const [testing, setTesting] = useState(false);
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        picture={<LabelledBottle label={codeIcon(code)} />}
        title={t("codes.scanned.title")}
        detail={t("codes.scanned.advice")}
      />
      <Button
        size="large"
        tone="tonal"
        icon="barcode-scan"
        label={t("codes.scanned.test")}
        onPress={() => setTesting(true)}
        style={styles.action}
      />
      {testing && <CodeTrial code={code} onClose={() => setTesting(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.sm },
  action: { margin: spacing.base },
});
